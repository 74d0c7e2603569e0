import type { ReactElement } from "react";
import type { ColorName } from "@/constants/tokens";
import { AppText } from "./AppText";
import { Column } from "./Stack";

interface PanelTitleProps {
	illustration?: ReactElement;
	title: string;
	titleColor?: ColorName;
	subtitle: string;
}

/** The centred heading of a detail screen's `Panel`. */
export function PanelTitle({
	illustration,
	title,
	titleColor,
	subtitle,
}: PanelTitleProps): ReactElement {
	return (
		<Column gap="sm" align="center">
			{illustration}
			<Column gap="xs">
				<AppText
					role="heading"
					variant="headline"
					color={titleColor}
					align="center"
					maxFontSizeMultiplier={1.5}
				>
					{title}
				</AppText>
				<AppText variant="detail" align="center">
					{subtitle}
				</AppText>
			</Column>
		</Column>
	);
}
