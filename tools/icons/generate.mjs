import { writeTabIcons } from './tabIcons.mjs';

await writeTabIcons();
