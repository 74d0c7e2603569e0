// SVG markup of the chalice. The origin is the centre of the stone.

const RIM_PATH = "M-206-252H206L184-208H-184Z";
const BOWL_PATH = "M-180-190H180C180-62 128 16 36 48H-36C-128 16-180-62-180-190Z";
const RUBY_SOCKET_PATH = "M0-166L62-84L0-2L-62-84Z";
const KNOP_PATH = "M-34 64H34L58 91L34 118H-34L-58 91Z";
const FOOT_PATH = "M-26 134H26C28 192 66 220 124 236L140 272H-140L-124 236C-66 220-28 192-26 134Z";
const CHALICE_PATH = [RIM_PATH, BOWL_PATH, RUBY_SOCKET_PATH, KNOP_PATH, FOOT_PATH].join("");

const RUBY_FACETS = `
	<path d="M0-148V-84H-48Z" fill="#f87171"/>
	<path d="M0-148V-84H48Z" fill="#dc2626"/>
	<path d="M0-20V-84H-48Z" fill="#b91c1c"/>
	<path d="M0-20V-84H48Z" fill="#7f1d1d"/>`;

/** The chalice as one black shape. */
export const CHALICE_SILHOUETTE = `<path d="${CHALICE_PATH}" fill-rule="evenodd" clip-rule="evenodd"/>`;

/** The chalice as a gold inlay in a groove, lit from the top left. */
export const CHALICE_ARTWORK = `
	<defs>
		<clipPath id="chaliceClip">${CHALICE_SILHOUETTE}</clipPath>
		<mask id="chaliceTopEdgeMask">
			<path d="${CHALICE_PATH}" fill="#fff"/>
			<g transform="translate(4 10)">${CHALICE_SILHOUETTE}</g>
		</mask>
		<filter id="chaliceGlow" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
			<feGaussianBlur stdDeviation="36"/>
		</filter>
	</defs>
	<path d="${CHALICE_PATH}" fill="#f59e0b" opacity="0.6" filter="url(#chaliceGlow)"/>
	<g fill="#170e06" stroke-width="22" stroke-linejoin="round">
		<path d="${CHALICE_PATH}" stroke="#8a6c3c" transform="translate(1 3)"/>
		<path d="${CHALICE_PATH}" stroke="#170e06" transform="translate(-1 -3)"/>
	</g>
	<g clip-path="url(#chaliceClip)">
		<path d="${CHALICE_PATH}" fill="#fcd34d"/>
		<path d="M0-252H206V272H0Z" fill="#f2b32c"/>
		<path d="M136-252L120-208V-190C120-70 88 10 22 48V64L34 91L15 134C17 192 42 220 78 236L88 272H206V-252Z" fill="#d18816"/>
		<path d="M-136-252L-120-208V-190C-120-70-88 10-22 48V64L-34 91L-15 134C-17 192-42 220-78 236L-88 272H-206V-252Z" fill="#feeaa0"/>
		<path d="${CHALICE_PATH}" fill="#92400e" opacity="0.55" mask="url(#chaliceTopEdgeMask)"/>
	</g>
	${RUBY_FACETS}`;
