import { writeAndroidImages, writeIosImages } from './appIcons.mjs';
import { writeTabIcons } from './tabIcons.mjs';

await writeTabIcons();
await writeIosImages();
await writeAndroidImages();
