import { runInThisContext } from "node:vm";

// Jest gives each test file a copy of process.env. Only the real one changes the time zone.
const realProcess = runInThisContext("process") as NodeJS.Process;

export const SYSTEM_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone: string) {
	realProcess.env.TZ = timeZone;
}
