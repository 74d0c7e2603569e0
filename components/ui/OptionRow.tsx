import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import type { ColorName } from "@/constants/tokens";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

export interface OptionRowContent {
	leading?: ReactNode;
	title: string;
	titleColor?: ColorName;
	subtitle?: string;
}

interface OptionRowProps extends OptionRowContent {
	isSelected: boolean;
	onPress: () => void;
}

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactElement {
	return (
		<ListRow
			{...rowProps}
			role="radio"
			isChecked={isSelected}
			trailing={isSelected && <Icon source={Check} color="accentText" />}
		/>
	);
}
