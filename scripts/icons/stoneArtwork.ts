// SVG markup of the rune stone. The origin is its centre.

/** The distance from the origin to the farthest point of `STONE_PATH`, rounded up. */
export const STONE_RADIUS = 455;

export const STONE_PATH =
	"M-166-411L141-419Q165-420 184-405L281-330Q300-315 308-292L354-153Q362-130 362-106L356 211Q356 235 340 253L216 394Q200 412 176 412L-171 416Q-195 416-212 399L-339 267Q-356 250-356 226L-362-191Q-362-215-346-233L-206-392Q-190-410-166-411Z";

const FACE_PATH = "M-162-352L142-360L250-278L304-118L300 204L174 344L-170 348L-300 216L-304-190Z";

// Clockwise from the top.
const BEVEL_FACETS = `
	<path d="M-190-412L165-422L142-360L-162-352Z" fill="#665b51"/>
	<path d="M165-422L302-316L250-278L142-360Z" fill="#473f38"/>
	<path d="M302-316L364-130L304-118L250-278Z" fill="#231f1c"/>
	<path d="M364-130L358 236L300 204L304-118Z" fill="#1c1917"/>
	<path d="M358 236L201 414L174 344L300 204Z" fill="#0f0d0b"/>
	<path d="M201 414L-196 418L-170 348L174 344Z" fill="#15120f"/>
	<path d="M-196 418L-358 251L-300 216L-170 348Z" fill="#1f1b18"/>
	<path d="M-358 251L-364-216L-304-190L-300 216Z" fill="#4a423b"/>
	<path d="M-364-216L-190-412L-162-352L-304-190Z" fill="#786c60"/>`;

const EDGE_HIGHLIGHT = `<path d="M-300 216L-306-191L-163-355L142-362L250-278L141-357L-160-348L-301-188Z" fill="#9c8e7e"/>`;

// Each crack is a dark shape followed by its lit edge.
const CRACKS = `
	<path d="M-364 108L-302 118L-266 98L-228 124L-172 116L-231 137L-267 116L-301 136L-364 134Z" fill="#0f0d0b"/>
	<path d="M-364 134L-301 136L-267 116L-231 137L-172 116L-232 142L-267 122L-300 142L-364 141Z" fill="#665b51"/>
	<path d="M62-422L52-359L74-332L58-292L87-334L69-362L88-422Z" fill="#0f0d0b"/>
	<path d="M88-422L69-362L87-334L58-292L92-334L75-362L95-422Z" fill="#8a7d6f"/>`;

/** The stone, lit from the top left. */
export const STONE_ARTWORK = `
	<clipPath id="stoneClip"><path d="${STONE_PATH}"/></clipPath>
	<g clip-path="url(#stoneClip)">
		<circle r="${STONE_RADIUS}" fill="#3a332e"/>
		${BEVEL_FACETS}
		<path d="${FACE_PATH}" fill="#2e2925"/>
		${EDGE_HIGHLIGHT}
		${CRACKS}
	</g>`;
