import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ListRow } from "@/components/ui/ListRow";
import { NumberTile } from "@/components/ui/NumberTile";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Stack";
import { TextButton } from "@/components/ui/TextButton";
import { SPACING } from "@/constants/tokens";
import {
	describeRankedSources,
	type SourceDescription,
} from "@/engine/drops/rankings/describeRankedSources";
import type { RankedSources } from "@/engine/drops/rankings/rankDropSources";
import { useDataset } from "@/hooks/useDataset";
import { ChanceFigures } from "./ChanceFigures";

interface RankedSourceRowProps {
	row: RankedSources;
	rank: number;
	bestChance: number;
	onSelect: (source: SourceDescription) => void;
	onShowEqualSources: (sources: SourceDescription[]) => void;
}

export function RankedSourceRow({
	row,
	rank,
	bestChance,
	onSelect,
	onShowEqualSources,
}: RankedSourceRowProps): ReactElement {
	const sources = describeRankedSources(useDataset(), row);
	const [source, ...equalSources] = sources;
	return (
		<View>
			<ListRow
				leading={<NumberTile value={rank} isHighlighted={rank === 1} />}
				title={source.title}
				subtitle={source.subtitle}
				value={<ChanceFigures chance={row.chance} />}
				trailing={null}
				onPress={() => onSelect(source)}
			/>
			<View style={styles.bar}>
				<ProgressBar fraction={row.chance / bestChance} isThin />
			</View>
			<Row style={styles.footer}>
				{equalSources.length > 0 && (
					<TextButton
						label={`${equalSources.length} more with this chance`}
						onPress={() => onShowEqualSources(sources)}
					/>
				)}
			</Row>
		</View>
	);
}

// The start of a ListRow's title after a NumberTile.
const TITLE_INSET = 52;

const styles = StyleSheet.create({
	bar: { paddingLeft: TITLE_INSET, paddingRight: SPACING.md },
	footer: { minHeight: SPACING.md, paddingLeft: TITLE_INSET - SPACING.md },
});
