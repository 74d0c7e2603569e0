import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactElement } from "react";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { createOptions, type Option } from "@/components/ui/options";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { RULESET_LABELS } from "@/data/labels";
import type { Ruleset } from "@/data/types/game";
import { APPEARANCES, type Appearance } from "@/engine/userData/settings";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useSettingsStore, useStores } from "@/hooks/useStores";

const GAME_OPTIONS: Option<Ruleset>[] = [
	{
		value: "lod",
		label: RULESET_LABELS.lod,
		description: "The seven classes of the first expansion",
	},
	{
		value: "rotw",
		label: RULESET_LABELS.rotw,
		description: "Adds the Warlock, new items and runewords, and other drop tables",
	},
];

const APPEARANCE_LABELS: Record<Appearance, string> = {
	system: "System",
	light: "Light",
	dark: "Dark",
};

export function SettingsSection(): ReactElement {
	const { ruleset } = useDataset();
	const { settings } = useStores();
	const appearance = useSettingsStore((state) => state.appearance);
	const gameSheet = useDisclosure();
	const appearanceSheet = useDisclosure();

	return (
		<Section title="Settings">
			<RowGroup>
				<ListRow
					leading={<IconTile icon={Gamepad2} />}
					title="Game"
					subtitle={RULESET_LABELS[ruleset]}
					onPress={gameSheet.onOpen}
				/>
				<ListRow
					leading={<IconTile icon={SunMoon} />}
					title="Appearance"
					subtitle={APPEARANCE_LABELS[appearance]}
					onPress={appearanceSheet.onOpen}
				/>
			</RowGroup>
			<OptionSheet
				control={gameSheet}
				title="Game"
				options={GAME_OPTIONS}
				value={ruleset}
				onChange={(value) => settings.setState({ ruleset: value })}
			/>
			<OptionSheet
				control={appearanceSheet}
				title="Appearance"
				options={createOptions(APPEARANCES, APPEARANCE_LABELS)}
				value={appearance}
				onChange={(value) => settings.setState({ appearance: value })}
			/>
		</Section>
	);
}
