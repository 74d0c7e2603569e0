import compact from "lodash/compact";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stack";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/tokens";
import { DIFFICULTY_LABELS } from "@/data/labels";
import type { Area } from "@/data/types/areas";
import { formatAct } from "@/engine/areas/areaLabels";
import { listAreaDifficulties } from "@/engine/areas/areaLevels";
import { formatList } from "@/engine/common/formatList";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { AreaLevelCell } from "./AreaLevelCell";
import { DamageTypeIcon } from "./DamageTypeIcon";
import { LevelColumns } from "./LevelColumns";

interface AreaRowProps {
	area: Area;
	/** For a list whose sections are not acts. */
	showsAct: boolean;
}

/** States in words what the row shows with columns and icons. */
function formatAccessibleName(area: Area): string {
	const { name, act, levels, hellImmunities } = area;
	return compact([
		name,
		formatAct(act),
		...listAreaDifficulties(area).map(
			(difficulty) => `${DIFFICULTY_LABELS[difficulty]} level ${levels[difficulty]}`,
		),
		hellImmunities.length > 0 && `may have ${formatList(hellImmunities)} immunes`,
	]).join(", ");
}

export function AreaRow({ area, showsAct }: AreaRowProps): ReactElement {
	const navigation = useAppNavigation();
	const caption = compact([
		showsAct && formatAct(area.act),
		area.hellImmunities.length > 0 && "Immune",
	]).join(" · ");

	return (
		<Touchable
			aria-label={formatAccessibleName(area)}
			onPress={() => navigation.push("AreaDetail", { areaId: area.id })}
			style={styles.row}
		>
			<LevelColumns
				renderCell={(difficulty) => <AreaLevelCell area={area} difficulty={difficulty} />}
			>
				<AppText variant="label">{area.name}</AppText>
				{caption !== "" && (
					<Row gap="xs" canWrap>
						<AppText variant="caption">{caption}</AppText>
						<Row style={styles.icons}>
							{area.hellImmunities.map((damageType) => (
								<DamageTypeIcon key={damageType} damageType={damageType} />
							))}
						</Row>
					</Row>
				)}
			</LevelColumns>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: {
		justifyContent: "center",
		minHeight: 56,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
	},
	icons: { gap: 2 },
});
