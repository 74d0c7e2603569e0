import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Stack";
import { getRune } from "@/data/lookups/catalogue";
import type { Runeword } from "@/data/types/catalogue";
import { formatBaseTypes } from "@/engine/runewords/runewordBases";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDataset } from "@/hooks/useDataset";
import { LadderBadge } from "./LadderBadge";
import { RuneStone } from "./RuneStone";
import { StashBadge } from "./StashBadge";

interface RunewordCardProps {
	runeword: Runeword;
}

export function RunewordCard({ runeword }: RunewordCardProps): ReactElement {
	const dataset = useDataset();
	const navigation = useAppNavigation();
	const runes = runeword.runes.map((code) => getRune(dataset, code));

	return (
		<Card onPress={() => navigation.push("RunewordDetail", { runewordId: runeword.id })}>
			<Column gap="xs">
				<Row gap="xs" justify="space-between" canWrap>
					<AppText variant="label">{runeword.name}</AppText>
					<Row gap="xs" canWrap>
						<StashBadge runeword={runeword} />
						<LadderBadge runeword={runeword} />
						<Badge label={`Level ${runeword.reqLevel}`} />
					</Row>
				</Row>
				<AppText variant="detail">
					{runeword.sockets} sockets · {formatBaseTypes(runeword)}
				</AppText>
				<Row gap="sm" canWrap>
					{runes.map((rune, socketIndex) => (
						<Row key={socketIndex} gap="xs">
							<RuneStone rune={rune} />
							<AppText variant="detail" weight="semibold" color="body">
								{rune.name}
							</AppText>
						</Row>
					))}
				</Row>
			</Column>
		</Card>
	);
}
