import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { SpeedEffect } from "@/data/types/breakpoints";
import { listAvailableEffects } from "@/engine/breakpoints/speedEffects";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import { EffectsSheet } from "./EffectsSheet";
import type { BreakpointFormProps } from "./useBreakpointForm";

function formatActiveEffect({ name, formula, isLevelPercent }: SpeedEffect, level: number): string {
	if (formula === "fixed") {
		return name;
	}
	return isLevelPercent ? `${name} ${level}%` : `${name} level ${level}`;
}

export function EffectsRow({ form }: BreakpointFormProps): ReactElement {
	const dataset = useDataset();
	const sheet = useDisclosure();
	const { correctedDraft, updateInputs } = form;
	const activeEffectTexts = listAvailableEffects(dataset, correctedDraft).flatMap((effect) => {
		const level = correctedDraft.effectLevels[effect.id];
		return level === undefined ? [] : formatActiveEffect(effect, level);
	});

	// An error behind the sheet, or inside the closed sheet, would block every result unseen.
	function openSheet(): void {
		updateInputs(correctedDraft);
		sheet.onOpen();
	}

	function closeSheet(): void {
		updateInputs(correctedDraft);
		sheet.onClose();
	}

	return (
		<>
			<ListRow
				leading={<IconTile icon={Sparkles} color="purple" />}
				title="Auras, buffs and slows"
				subtitle={
					activeEffectTexts.length > 0 ? activeEffectTexts.join(", ") : "Work out your skill bonus"
				}
				onPress={openSheet}
			/>
			<EffectsSheet form={form} control={{ isOpen: sheet.isOpen, onClose: closeSheet }} />
		</>
	);
}
