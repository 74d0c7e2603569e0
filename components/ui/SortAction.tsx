import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import type { ReactElement } from "react";
import { useDisclosure } from "@/hooks/useDisclosure";
import { HeaderAction } from "./HeaderAction";
import { IconButton } from "./IconButton";
import type { Option } from "./options";
import { OptionSheet } from "./OptionSheet";

interface SortActionProps<Sort> {
	options: Option<Sort>[];
	value: Sort;
	onChange: (sort: Sort) => void;
}

/** A sort button in the screen's header, and the sheet that it opens. */
export function SortAction<Sort>(props: SortActionProps<Sort>): ReactElement {
	const sheet = useDisclosure();
	return (
		<>
			<HeaderAction>
				<IconButton icon={ArrowDownUp} label="Sort" onPress={sheet.onOpen} />
			</HeaderAction>
			<OptionSheet {...props} control={sheet} title="Sort by" />
		</>
	);
}
