import clamp from "lodash/clamp";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { FilledStepper } from "@/components/ui/FilledStepper";
import { Column, Row } from "@/components/ui/Stack";
import type { Mercenary } from "@/data/types/mercenaries";
import { formatRange } from "@/engine/common/formatNumbers";
import {
	calculateMercenaryStats,
	getMercenaryLevelRange,
} from "@/engine/mercenaries/mercenaryStats";
import { MercenaryStatGrid } from "./MercenaryStatGrid";

export interface MercenaryLevelProps {
	mercenary: Mercenary;
	/** Shared by every card, so it can be below the lowest level of `mercenary`. */
	requestedLevel: number;
	onLevelChange: (level: number) => void;
}

export function MercenaryLevelStats({
	mercenary,
	requestedLevel,
	onLevelChange,
}: MercenaryLevelProps): ReactElement {
	const levelRange = getMercenaryLevelRange(mercenary);
	const level = clamp(requestedLevel, levelRange.min, levelRange.max);
	const stats = calculateMercenaryStats(mercenary, level);
	const rows = [
		{ label: "Base damage", text: formatRange({ min: stats.minDamage, max: stats.maxDamage }) },
		...Object.entries(stats.skills).map(([label, skillLevel]) => ({
			label,
			text: `Level ${skillLevel}`,
		})),
	];

	return (
		<Column gap="sm">
			<Row gap="sm" justify="space-between" canWrap>
				<AppText variant="label">Stats at level</AppText>
				<View style={styles.stepper}>
					<FilledStepper
						label={`${mercenary.type} mercenary level`}
						value={level}
						range={levelRange}
						onChange={onLevelChange}
					/>
				</View>
			</Row>
			<MercenaryStatGrid stats={stats} />
			{rows.map(({ label, text }) => (
				<Row key={label} gap="sm" justify="space-between" canWrap accessible>
					<AppText variant="detail" color="body">
						{label}
					</AppText>
					<AppText variant="detail" weight="semibold" color="heading" isTabular>
						{text}
					</AppText>
				</Row>
			))}
		</Column>
	);
}

const styles = StyleSheet.create({
	stepper: { minWidth: 132 },
});
