import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Column, Row } from "@/components/ui/Stack";
import { SPACING } from "@/constants/tokens";
import type { DamageType } from "@/data/types/areas";
import { DAMAGE_TYPE_LABELS } from "@/engine/areas/areaLabels";
import { DamageTypeIcon } from "./DamageTypeIcon";

export const IMMUNITY_NOTE =
	"Bosses, fixed packs and unique monsters can have immunities of their own.";

interface ImmunityListProps {
	damageTypes: readonly DamageType[];
}

/** Each immunity's icon with its name. */
export function ImmunityList({ damageTypes }: ImmunityListProps): ReactElement {
	return (
		<Column gap="xs" accessible>
			<AppText variant="caption" weight="semibold">
				Immunities you may meet in Hell
			</AppText>
			<Row canWrap style={styles.immunities}>
				{damageTypes.map((damageType) => (
					<Row key={damageType} style={styles.immunity}>
						<DamageTypeIcon damageType={damageType} />
						<AppText variant="caption" color="body">
							{DAMAGE_TYPE_LABELS[damageType]}
						</AppText>
					</Row>
				))}
			</Row>
		</Column>
	);
}

const styles = StyleSheet.create({
	immunities: { columnGap: SPACING.sm, rowGap: SPACING.xs },
	immunity: { gap: 2 },
});
