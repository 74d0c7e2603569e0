import Star from "lucide-react-native/icons/star";
import { useState, type ReactElement } from "react";
import { BaseItemRow } from "@/components/game/items/BaseItemRow";
import { StatList } from "@/components/game/items/StatList";
import { LadderBadge } from "@/components/game/runes/LadderBadge";
import { StashBadge } from "@/components/game/runes/StashBadge";
import { Divider } from "@/components/ui/Divider";
import { ExpandableRowGroup } from "@/components/ui/ExpandableRowGroup";
import { HeaderAction } from "@/components/ui/HeaderAction";
import { IconButton } from "@/components/ui/IconButton";
import { Note } from "@/components/ui/Note";
import { createOptions } from "@/components/ui/options";
import { Panel } from "@/components/ui/Panel";
import { PanelTitle } from "@/components/ui/PanelTitle";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Column, Row } from "@/components/ui/Stack";
import { SOCKET_SLOT_LABELS } from "@/data/labels";
import { getRuneword } from "@/data/lookups/catalogue";
import { SOCKET_SLOTS } from "@/data/types/catalogue";
import { formatBaseTypes, getFittingBases } from "@/engine/runewords/runewordBases";
import type { ScreenProps } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { useFavouritesStore, useStores } from "@/hooks/useStores";
import { toggleFavourite } from "@/stores/favouritesStore";
import { MissingRunesSection } from "./MissingRunesSection";
import { RunewordSockets } from "./RunewordSockets";

export function RunewordDetailScreen({ route }: ScreenProps<"RunewordDetail">): ReactElement {
	const dataset = useDataset();
	const { favourites } = useStores();
	const runeword = getRuneword(dataset, route.params.runewordId);
	const isFavourite = useFavouritesStore((state) => state.runewordIds.includes(runeword.id));
	const slots = SOCKET_SLOTS.filter((slot) => slot in runeword.stats);
	const [selectedSlot, setSelectedSlot] = useState(slots[0] ?? "weapon");
	const bases = getFittingBases(dataset, runeword).filter(({ slot }) => slot === selectedSlot);

	return (
		<ScrollScreen>
			<HeaderAction>
				<IconButton
					icon={Star}
					label="Favourite"
					isChecked={isFavourite}
					onPress={() => toggleFavourite(favourites, runeword.id)}
				/>
			</HeaderAction>
			<Panel>
				<Column gap="xs">
					<PanelTitle
						title={runeword.name}
						titleColor="unique"
						subtitle={`${formatBaseTypes(runeword)}\n${runeword.sockets} sockets · Required level ${runeword.reqLevel}`}
					/>
					<Row gap="xs" justify="center" canWrap>
						<StashBadge runeword={runeword} />
						<LadderBadge runeword={runeword} />
					</Row>
				</Column>
				<RunewordSockets runeword={runeword} />
				{slots.length > 1 ? (
					<SegmentedControl
						label="Base"
						options={createOptions(slots, SOCKET_SLOT_LABELS)}
						value={selectedSlot}
						onChange={setSelectedSlot}
					/>
				) : (
					<Divider />
				)}
				<StatList stats={runeword.stats[selectedSlot] ?? []} isCentered />
			</Panel>
			<MissingRunesSection runeword={runeword} />
			<Section title={`Bases with ${runeword.sockets} sockets`} detail={bases.length}>
				<ExpandableRowGroup
					rows={bases}
					renderRow={(baseItem) => <BaseItemRow key={baseItem.code} baseItem={baseItem} />}
				/>
				<Note
					text={`The base needs exactly ${runeword.sockets} sockets and can't be magic, rare, set or unique. It can raise the required level.`}
				/>
			</Section>
		</ScrollScreen>
	);
}
