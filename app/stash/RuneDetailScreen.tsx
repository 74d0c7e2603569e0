import type { ReactElement } from "react";
import { BestSourcesSection } from "@/components/game/drops/BestSourcesSection";
import { RuneStone } from "@/components/game/runes/RuneStone";
import { RunewordList } from "@/components/game/runes/RunewordList";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { ListRow } from "@/components/ui/ListRow";
import { Panel } from "@/components/ui/Panel";
import { PanelTitle } from "@/components/ui/PanelTitle";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Column, Row } from "@/components/ui/Stack";
import { getRune } from "@/data/lookups/catalogue";
import { formatUpgradeStep, listRuneRecipes } from "@/engine/runewords/runeUpgrades";
import type { ScreenProps } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { RuneBonuses } from "./RuneBonuses";
import { RuneCountStepper } from "./RuneCountStepper";

export function RuneDetailScreen({ route, navigation }: ScreenProps<"RuneDetail">): ReactElement {
	const dataset = useDataset();
	const rune = getRune(dataset, route.params.runeCode);
	const levelText = rune.level > 0 ? `Required level ${rune.level}` : "No required level";

	const header = (
		<Column gap="md">
			<Panel>
				<PanelTitle
					illustration={<RuneStone rune={rune} size="xl" />}
					title={rune.name}
					titleColor="orange"
					subtitle={`Rune ${rune.order} of ${dataset.runes.length} · ${levelText}`}
				/>
				<Divider />
				<RuneBonuses rune={rune} />
			</Panel>
			<Card>
				<Row gap="md">
					<Column isFlexible>
						<AppText variant="label">In your stash</AppText>
					</Column>
					<Column isFlexible>
						<RuneCountStepper rune={rune} />
					</Column>
				</Row>
			</Card>
			<Section title="In the cube">
				<RowGroup>
					{listRuneRecipes(dataset.runes, rune).map((step) => {
						const isOutput = step.outputRune === rune;
						const otherRune = isOutput ? step.inputRune : step.outputRune;
						return (
							<ListRow
								key={otherRune.code}
								leading={<RuneStone rune={otherRune} size="md" />}
								title={`${isOutput ? "Made from" : "Upgrades to"} ${otherRune.name}`}
								subtitle={formatUpgradeStep(step)}
								onPress={() => navigation.push("RuneDetail", { runeCode: otherRune.code })}
							/>
						);
					})}
				</RowGroup>
			</Section>
			<BestSourcesSection itemId={rune.code} />
		</Column>
	);

	return (
		<RunewordList
			header={header}
			title={`Runewords with ${rune.name}`}
			runewords={dataset.runewords.filter(({ runes }) => runes.includes(rune.code))}
		/>
	);
}
