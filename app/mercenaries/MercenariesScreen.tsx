import { useState, type ReactElement } from "react";
import { Chip } from "@/components/ui/Chip";
import { ChipScroller } from "@/components/ui/ChipScroller";
import { Note } from "@/components/ui/Note";
import { SectionedList } from "@/components/ui/SectionedList";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Toolbar } from "@/components/ui/Toolbar";
import { MERCENARY_ACTS, type MercenaryAct } from "@/data/types/mercenaries";
import { formatAct } from "@/engine/areas/areaLabels";
import { useDataset } from "@/hooks/useDataset";
import { MercenaryCard } from "./MercenaryCard";

const ACT_OPTIONS = MERCENARY_ACTS.map((act) => ({ value: act, label: formatAct(act) }));
// Most players hire in Act II, for the auras.
const DEFAULT_ACT = 2;
const DEFAULT_LEVEL = 80;

export function MercenariesScreen(): ReactElement {
	const { mercenaries } = useDataset();
	const [act, setAct] = useState<MercenaryAct>(DEFAULT_ACT);
	const [level, setLevel] = useState(DEFAULT_LEVEL);
	const [selectedId, setSelectedId] = useState<string | null>(null);

	const actMercenaries = mercenaries.filter((mercenary) => mercenary.act === act);
	const rows = actMercenaries.filter(({ id }) => selectedId === null || id === selectedId);

	function changeAct(nextAct: MercenaryAct): void {
		setAct(nextAct);
		setSelectedId(null);
	}

	return (
		<>
			<Toolbar>
				<SegmentedControl label="Act" options={ACT_OPTIONS} value={act} onChange={changeAct} />
				<ChipScroller>
					<Chip label="All" isSelected={selectedId === null} onPress={() => setSelectedId(null)} />
					{actMercenaries.map(({ id, type }) => (
						<Chip
							key={id}
							label={type}
							isSelected={id === selectedId}
							onPress={() => setSelectedId(id === selectedId ? null : id)}
						/>
					))}
				</ChipScroller>
			</Toolbar>
			<SectionedList
				layout="cards"
				sections={[{ key: "mercenaries", rows }]}
				getRowKey={(mercenary) => mercenary.id}
				renderRow={(mercenary) => (
					<MercenaryCard mercenary={mercenary} requestedLevel={level} onLevelChange={setLevel} />
				)}
				scrollResetKey={[act, selectedId]}
				footer={
					<Note text="Stats are the same in whichever difficulty you hire. They leave out gear and bonuses from attributes. Resistances are 40 lower in Nightmare and 100 lower in Hell." />
				}
			/>
		</>
	);
}
