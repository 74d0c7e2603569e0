export const EL = "r01";
export const TIR = "r03";
export const NEF = "r04";
export const ETH = "r05";
export const ITH = "r06";
export const TAL = "r07";
export const ORT = "r09";
export const THUL = "r10";
export const AMN = "r11";
export const MAL = "r23";
export const IST = "r24";
export const SUR = "r29";
export const BER = "r30";
export const JAH = "r31";
export const ZOD = "r33";

export const STONE_OF_JORDAN = "unique-122";
export const HARLEQUIN_CREST = "unique-248";
export const TYRAELS_MIGHT = "unique-311";
export const ANNIHILUS = "unique-381";
export const HELLFIRE_TORCH = "unique-400";
/** Only in lod. */
export const COLD_RUPTURE = "unique-401";
/** Only in rotw. */
export const LATENT_COLD_RUPTURE = "unique-426";
export const TAL_RASHAS_GUARDIANSHIP = "set-79";

export const SPIRIT = "runeword-130";
