import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Column, Row } from "@/components/ui/Stack";
import type { ColorName } from "@/constants/tokens";
import type { Item } from "@/data/types/catalogue";
import { useProgress } from "@/hooks/useProgress";

interface ProgressMeterProps {
	label: string;
	items: Item[];
	color?: ColorName;
}

/** How many of `items` are found, as a count and a bar. */
export function ProgressMeter({ label, items, color }: ProgressMeterProps): ReactElement {
	const { foundCount, totalCount } = useProgress(items);
	return (
		<Column
			gap="xs"
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={totalCount}
			aria-valuenow={foundCount}
			aria-valuetext={`${foundCount} of ${totalCount} found`}
		>
			<Row gap="xs" justify="space-between" canWrap>
				<AppText variant="detail" color="body">
					{label}
				</AppText>
				<AppText variant="detail" weight="semibold" color="heading" isTabular>
					{foundCount}/{totalCount}
				</AppText>
			</Row>
			<ProgressBar fraction={foundCount / totalCount} color={color} />
		</Column>
	);
}
