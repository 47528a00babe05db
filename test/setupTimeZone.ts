import { setTimeZone } from "./timeZone";

const DEFAULT_TIME_ZONE = "Europe/Berlin";

setTimeZone(DEFAULT_TIME_ZONE);
beforeEach(() => setTimeZone(DEFAULT_TIME_ZONE));
