export type BreakpointTables = object;
