import { Fragment, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Divider } from "@/components/ui/Divider";
import { Column, Row } from "@/components/ui/Stack";
import { SPACING } from "@/constants/tokens";
import { DIFFICULTY_LABELS } from "@/data/labels";
import { DIFFICULTIES } from "@/data/types/game";
import type { Mercenary } from "@/data/types/mercenaries";
import { listMercenarySkills } from "@/engine/mercenaries/mercenaryStats";

interface MercenarySkillsProps {
	mercenary: Mercenary;
}

export function MercenarySkills({ mercenary }: MercenarySkillsProps): ReactElement {
	return (
		<Column>
			<AppText variant="section">Skills by difficulty hired</AppText>
			{DIFFICULTIES.map((difficulty) => {
				const skills = listMercenarySkills(mercenary, difficulty);
				return (
					<Fragment key={difficulty}>
						<Row gap="xs" justify="space-between" canWrap accessible style={styles.row}>
							<AppText variant="detail" color="body" style={styles.difficulty}>
								{DIFFICULTY_LABELS[difficulty]}
							</AppText>
							<Row gap="xs" canWrap>
								{skills.map(({ skill, isAura }) => (
									<Badge
										key={skill}
										label={isAura ? `${skill} aura` : skill}
										tone={isAura ? "accent" : "neutral"}
									/>
								))}
								{skills.length === 0 && <AppText variant="detail">Not for hire</AppText>}
							</Row>
						</Row>
						<Divider />
					</Fragment>
				);
			})}
		</Column>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: 38, paddingVertical: SPACING.sm },
	// Equal widths make the three rows wrap alike.
	difficulty: { minWidth: 70 },
});
