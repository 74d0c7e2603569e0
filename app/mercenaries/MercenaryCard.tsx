import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Row } from "@/components/ui/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { MercenaryGear } from "./MercenaryGear";
import { MercenaryHeading } from "./MercenaryHeading";
import { MercenaryLevelStats, type MercenaryLevelProps } from "./MercenaryLevelStats";
import { MercenarySkills } from "./MercenarySkills";

export function MercenaryCard({ mercenary, ...levelProps }: MercenaryLevelProps): ReactElement {
	const navigation = useAppNavigation();
	return (
		<Card>
			<MercenaryHeading mercenary={mercenary} />
			<MercenarySkills mercenary={mercenary} />
			<MercenaryLevelStats mercenary={mercenary} {...levelProps} />
			<Divider />
			<MercenaryGear mercenary={mercenary} />
			<Row gap="sm" canWrap>
				<Button
					label="Runewords"
					variant="secondary"
					isFlexible
					onPress={() => navigation.push("MercenaryRunewords", { mercenaryId: mercenary.id })}
				/>
				<Button
					label="Breakpoints"
					variant="secondary"
					isFlexible
					onPress={() => navigation.push("Breakpoints", { classId: mercenary.classId })}
				/>
			</Row>
		</Card>
	);
}
