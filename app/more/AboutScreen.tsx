import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";
import appConfig from "@/app.json";
import logoImage from "@/assets/images/splash-dark.png";
import { Divider } from "@/components/ui/Divider";
import { FigureRow } from "@/components/ui/FigureRow";
import { ListRow } from "@/components/ui/ListRow";
import { Panel } from "@/components/ui/Panel";
import { PanelTitle } from "@/components/ui/PanelTitle";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { DATASET_VERSION } from "@/data/datasetVersion";

const CREDITS = [
	{
		title: "Game data",
		subtitle: "The game's tables, as published in blizzhackers/d2data (MIT licence).",
	},
	{
		title: "Attack speed",
		subtitle:
			"Rules and checks follow Warren1001's IAS Calculator and the community's breakpoint tables.",
	},
	{
		title: "Icons",
		subtitle:
			"Lorc, Delapouite and the other artists of game-icons.net (CC BY 3.0), and Lucide (ISC licence).",
	},
	{ title: "Font", subtitle: "Inter, by the Inter Project Authors (SIL Open Font License 1.1)." },
];

export function AboutScreen(): ReactElement {
	return (
		<ScrollScreen>
			<Panel>
				<PanelTitle
					illustration={<Image source={logoImage} aria-hidden style={styles.logo} />}
					title="Grailstone"
					titleColor="accentText"
					subtitle="An offline companion for Diablo II: Resurrected"
				/>
				<Divider />
				<FigureRow
					figures={[
						{ label: "App version", value: appConfig.expo.version },
						{ label: "Dataset version", value: DATASET_VERSION },
					]}
				/>
			</Panel>
			<RowGroup>
				<ListRow
					title="Your data stays with you"
					subtitle="There is no account, and the app never uses the network. Data leaves this phone only when you export it."
				/>
				<ListRow
					title="Unofficial"
					subtitle="Grailstone is a fan project. It is not affiliated with or endorsed by Blizzard Entertainment. Diablo is a trademark of Blizzard Entertainment, Inc."
				/>
			</RowGroup>
			<Section title="Credits">
				<RowGroup>
					{CREDITS.map((credit) => (
						<ListRow key={credit.title} {...credit} />
					))}
				</RowGroup>
			</Section>
		</ScrollScreen>
	);
}

const styles = StyleSheet.create({
	logo: { width: 120, height: 120 },
});
