import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Column, Row } from "@/components/ui/Stack";
import { RULESET_LABELS } from "@/data/labels";
import { useStores } from "@/hooks/useStores";

/** Shown until the player has chosen a game. Dismissing it chooses the default. */
export function GameChoiceCard(): ReactElement {
	const { settings } = useStores();
	return (
		<Card>
			<Row gap="md">
				<IconTile icon={Gamepad2} color="purple" />
				<Column isFlexible>
					<AppText variant="label">Showing {RULESET_LABELS.lod}</AppText>
					<AppText variant="detail">Items and drops differ by game.</AppText>
				</Column>
				<IconButton
					icon={X}
					label={`Keep ${RULESET_LABELS.lod}`}
					color="muted"
					onPress={() => settings.setState({ ruleset: "lod" })}
				/>
			</Row>
			<Button
				label={`I play ${RULESET_LABELS.rotw}`}
				variant="secondary"
				onPress={() => settings.setState({ ruleset: "rotw" })}
			/>
		</Card>
	);
}
