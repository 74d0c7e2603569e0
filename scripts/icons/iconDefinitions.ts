import { CHALICE_ARTWORK, CHALICE_SILHOUETTE } from "./chaliceArtwork";
import { STONE_ARTWORK, STONE_PATH, STONE_RADIUS } from "./stoneArtwork";

/** The width and height of every image, in pixels. */
export const IMAGE_SIZE = 1024;

// Android guarantees that a circle of 66 dp in the 108 dp adaptive layer stays unmasked.
const SAFE_ZONE_RADIUS = (IMAGE_SIZE / 2) * (66 / 108);
const ADAPTIVE_PADDING = 16;
const ADAPTIVE_SCALE = (SAFE_ZONE_RADIUS - ADAPTIVE_PADDING) / STONE_RADIUS;

const LOGO = STONE_ARTWORK + CHALICE_ARTWORK;

const STONE_SHADOW = `
	<filter id="shadowBlur" x="-20%" y="-20%" width="140%" height="140%">
		<feGaussianBlur stdDeviation="16"/>
	</filter>
	<path d="${STONE_PATH}" transform="translate(6 22)" fill="#7c3a0c" opacity="0.6" filter="url(#shadowBlur)"/>`;

const ICON_BACKGROUND = `
	<linearGradient id="background" x2="0" y2="1">
		<stop stop-color="#fde07a"/>
		<stop offset="1" stop-color="#eda11f"/>
	</linearGradient>
	<rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#background)"/>`;

const MONOCHROME_LOGO = `
	<mask id="logoMask"><path d="${STONE_PATH}" fill="#fff"/>${CHALICE_SILHOUETTE}</mask>
	<path d="${STONE_PATH}" fill="#fff" mask="url(#logoMask)"/>`;

// The unlit facets have no contrast against the dark splash background without an outline.
const STONE_OUTLINE = `<path d="${STONE_PATH}" stroke="#c9a25c" stroke-width="16"/>`;

function scaleToSafeZone(markup: string): string {
	return `<g transform="scale(${ADAPTIVE_SCALE})">${markup}</g>`;
}

/** The SVG content of each image. The origin is the centre of the image. */
export const MARKUP_BY_FILE_NAME = {
	"icon.png": ICON_BACKGROUND + STONE_SHADOW + LOGO,
	"adaptive-icon-foreground.png": scaleToSafeZone(LOGO),
	"adaptive-icon-monochrome.png": scaleToSafeZone(MONOCHROME_LOGO),
	"splash-light.png": LOGO,
	"splash-dark.png": STONE_OUTLINE + LOGO,
};
