import { useState, type ReactElement } from "react";
import { EmptyState } from "@/components/ui/EmptyState";
import { createOptions } from "@/components/ui/options";
import { createCountedSection, SectionedList } from "@/components/ui/SectionedList";
import { SegmentedField } from "@/components/ui/SegmentedField";
import { Column } from "@/components/ui/Stack";
import { DIFFICULTY_LABELS } from "@/data/labels";
import { getArea } from "@/data/lookups/areas";
import type { MonsterKind } from "@/data/types/drops";
import { DIFFICULTIES, type Difficulty } from "@/data/types/game";
import { listAreaDifficulties } from "@/engine/areas/areaLevels";
import { listAreaMonsters, listAreaSources } from "@/engine/areas/areaMonsters";
import type { ScreenProps } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { AreaMonsterRow } from "./AreaMonsterRow";
import { AreaPanel } from "./AreaPanel";

const MONSTER_SECTIONS: { kind: MonsterKind; title: string }[] = [
	{ kind: "boss", title: "Bosses" },
	{ kind: "superUnique", title: "Super uniques" },
	{ kind: "ordinary", title: "Monsters" },
];

export function AreaDetailScreen({ route }: ScreenProps<"AreaDetail">): ReactElement {
	const dataset = useDataset();
	const [difficulty, setDifficulty] = useState<Difficulty>("hell");

	const area = getArea(dataset, route.params.areaId);
	const hasMonsters = listAreaSources(dataset, area.id, "hell").length > 0;
	const monsters = listAreaMonsters(dataset, area.id, difficulty);
	const sections = MONSTER_SECTIONS.map(({ kind, title }) =>
		createCountedSection(
			title,
			monsters.filter((monster) => monster.kind === kind),
		),
	);

	const header = (
		<Column gap="md">
			<AreaPanel area={area} />
			{hasMonsters && (
				<SegmentedField
					label="Difficulty"
					options={createOptions(DIFFICULTIES, DIFFICULTY_LABELS, listAreaDifficulties(area))}
					value={difficulty}
					onChange={setDifficulty}
				/>
			)}
		</Column>
	);

	return (
		<SectionedList
			layout="grouped"
			header={header}
			sections={sections}
			getRowKey={({ source }) => source.monsterId}
			renderRow={(monster) => <AreaMonsterRow monster={monster} />}
			emptyState={
				<EmptyState
					icon="monster"
					title="No drop chances here"
					message="No monster in this area drops random items."
				/>
			}
		/>
	);
}
