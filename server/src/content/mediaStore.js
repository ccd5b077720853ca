import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

// Matches media_files.url. The forest list has two file names a forest, and a hash does not compress.
const PUBLIC_NAME_LENGTH = 32;

/** Returns the directory of resized images, which the API serves. */
export function getPublicDirectory(mediaDirectory) {
  return join(mediaDirectory, 'public');
}

/** Returns the directory of the editors' own files. They keep their metadata, so they are never served. */
export function getOriginalsDirectory(mediaDirectory) {
  return join(mediaDirectory, 'originals');
}

export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

function getPublicFileName({ sha256, extension }) {
  return `${sha256.slice(0, PUBLIC_NAME_LENGTH)}.${extension}`;
}

// The rename is atomic, so a file's name never promises a hash that its bytes lack.
async function publishFile(stagedPath, targetPath) {
  const partialPath = join(dirname(targetPath), `.${randomUUID()}.partial`);

  await mkdir(dirname(targetPath), { recursive: true });
  await copyFile(stagedPath, partialPath);
  await rename(partialPath, targetPath);
}

/**
 * Holds an import's new files in a temporary directory until `publish`, so that a refused import or a dry run
 * leaves `mediaDirectory` untouched. `storedMediaFiles` are the records of the media_files table.
 */
export async function createMediaStage(mediaDirectory, storedMediaFiles) {
  const stagingDirectory = await mkdtemp(join(tmpdir(), 'spinney-import-'));
  const stagedPathsByTarget = new Map();
  const mediaFilesByHash = new Map(storedMediaFiles.map(mediaFile => [mediaFile.sha256, mediaFile]));
  const newMediaFiles = [];

  const getOriginalPath = fileName => join(getOriginalsDirectory(mediaDirectory), fileName);
  const getImagePath = sha256 =>
    join(getPublicDirectory(mediaDirectory), getPublicFileName(mediaFilesByHash.get(sha256)));

  async function stageFile(targetPath, bytes) {
    if (!stagedPathsByTarget.has(targetPath)) {
      stagedPathsByTarget.set(targetPath, join(stagingDirectory, randomUUID()));
      await writeFile(stagedPathsByTarget.get(targetPath), bytes);
    }
  }

  return {
    newMediaFiles,
    getMediaFile: sha256 => mediaFilesByHash.get(sha256),
    isImagePublished: sha256 => existsSync(getImagePath(sha256)),
    isOriginalPublished: fileName => existsSync(getOriginalPath(fileName)),
    addOriginal: (fileName, bytes) => stageFile(getOriginalPath(fileName), bytes),

    async addImage({ bytes, extension, widthPx, heightPx }) {
      const sha256 = hashBytes(bytes);

      if (!mediaFilesByHash.has(sha256)) {
        const mediaFile = { sha256, extension, size_bytes: bytes.length, width_px: widthPx, height_px: heightPx };
        mediaFilesByHash.set(sha256, mediaFile);
        newMediaFiles.push(mediaFile);
      }
      await stageFile(getImagePath(sha256), bytes);

      return sha256;
    },

    async publish() {
      for (const [targetPath, stagedPath] of stagedPathsByTarget) {
        await publishFile(stagedPath, targetPath);
      }
    },

    dispose: () => rm(stagingDirectory, { recursive: true })
  };
}
