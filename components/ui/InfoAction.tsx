import Info from "lucide-react-native/icons/info";
import type { ReactElement, ReactNode } from "react";
import { useDisclosure } from "@/hooks/useDisclosure";
import { HeaderAction } from "./HeaderAction";
import { IconButton } from "./IconButton";
import { Sheet } from "./Sheet";
import { SheetBody } from "./SheetBody";

interface InfoActionProps {
	title: string;
	children: ReactNode;
}

/** An info button in the screen's header, and the sheet that it opens. */
export function InfoAction({ title, children }: InfoActionProps): ReactElement {
	const sheet = useDisclosure();
	return (
		<>
			<HeaderAction>
				<IconButton icon={Info} label={title} onPress={sheet.onOpen} />
			</HeaderAction>
			<Sheet control={sheet} title={title}>
				<SheetBody>{children}</SheetBody>
			</Sheet>
		</>
	);
}
