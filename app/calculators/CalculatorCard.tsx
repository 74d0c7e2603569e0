import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Icon, type GlyphName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Column, Row } from "@/components/ui/Stack";
import type { ColorName } from "@/constants/tokens";

const NO_BREAK_SPACE = "\u00a0";

interface CalculatorCardProps {
	icon: GlyphName;
	color: ColorName;
	title: string;
	question: string;
	/** The calculator's remembered inputs, and the result that they give. */
	inputSummary: string;
	resultSummary: string;
	onPress: () => void;
}

export function CalculatorCard({
	icon,
	color,
	title,
	question,
	inputSummary,
	resultSummary,
	onPress,
}: CalculatorCardProps): ReactElement {
	return (
		<Card onPress={onPress}>
			<Row gap="md">
				<IconTile icon={icon} color={color} size="lg" />
				<Column isFlexible>
					<AppText variant="label">{title}</AppText>
					<AppText variant="detail">{question}</AppText>
				</Column>
				<Icon source={ChevronRight} color="muted" />
			</Row>
			<Divider />
			<AppText variant="detail" color="body">
				{inputSummary} ·{" "}
				<AppText variant="detail" weight="semibold" color="heading">
					{resultSummary.replaceAll(" ", NO_BREAK_SPACE)}
				</AppText>
			</AppText>
		</Card>
	);
}
