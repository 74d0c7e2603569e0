import Droplet from "lucide-react-native/icons/droplet";
import Flame from "lucide-react-native/icons/flame";
import Snowflake from "lucide-react-native/icons/snowflake";
import Sparkles from "lucide-react-native/icons/sparkles";
import Sword from "lucide-react-native/icons/sword";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { Icon, type IconSource } from "@/components/ui/Icon";
import { ICON_SIZES, type ColorName } from "@/constants/tokens";
import type { DamageType } from "@/data/types/areas";

const DAMAGE_TYPE_STYLES: Record<DamageType, { source: IconSource; color: ColorName }> = {
	physical: { source: Sword, color: "body" },
	magic: { source: Sparkles, color: "purple" },
	fire: { source: Flame, color: "red" },
	lightning: { source: Zap, color: "orange" },
	cold: { source: Snowflake, color: "blue" },
	poison: { source: Droplet, color: "green" },
};

interface DamageTypeIconProps {
	damageType: DamageType;
}

export function DamageTypeIcon({ damageType }: DamageTypeIconProps): ReactElement {
	return <Icon {...DAMAGE_TYPE_STYLES[damageType]} size={ICON_SIZES.sm} />;
}
