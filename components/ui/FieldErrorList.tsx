import compact from "lodash/compact";
import uniq from "lodash/uniq";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { ICON_SIZES } from "@/constants/tokens";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Stack";

interface FieldErrorListProps {
	messages: (string | undefined)[];
}

/** The errors of the fields directly above. It renders nothing when there are none. */
export function FieldErrorList({ messages }: FieldErrorListProps): ReactElement {
	const distinctMessages = uniq(compact(messages));
	useAnnouncement(distinctMessages.join(" "));
	return (
		<>
			{distinctMessages.map((message) => (
				<Row key={message} gap="xs" role="alert" accessible>
					<Icon source={CircleAlert} color="error" size={ICON_SIZES.sm} />
					<AppText variant="detail" color="error">
						{message}
					</AppText>
				</Row>
			))}
		</>
	);
}
