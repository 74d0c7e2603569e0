import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import type { GlyphName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Column, Row } from "@/components/ui/Stack";
import type { ColorName } from "@/constants/tokens";
import type { Mercenary, MercenaryAct } from "@/data/types/mercenaries";

const GLYPHS_BY_ACT: Record<MercenaryAct, GlyphName> = {
	1: "rogueScout",
	2: "desertMercenary",
	3: "ironWolf",
	5: "barbarianMercenary",
};

const COLORS_BY_TYPE: Record<string, ColorName> = {
	Fire: "red",
	Cold: "blue",
	Lightning: "orange",
	Prayer: "teal",
	Defiance: "orange",
	"Blessed Aim": "purple",
	Thorns: "green",
	"Holy Freeze": "blue",
	Might: "red",
	Bash: "orange",
	Frenzy: "red",
};

interface MercenaryHeadingProps {
	mercenary: Mercenary;
}

export function MercenaryHeading({ mercenary }: MercenaryHeadingProps): ReactElement {
	const { act, name, type, vendorName } = mercenary;
	return (
		<Row gap="md">
			<IconTile icon={GLYPHS_BY_ACT[act]} color={COLORS_BY_TYPE[type]} size="lg" />
			<Column isFlexible accessible role="heading">
				<AppText variant="label">{type}</AppText>
				<AppText variant="detail">
					{name} · hired from {vendorName}
				</AppText>
			</Column>
		</Row>
	);
}
