/**
 * A recording's segments are the files in `<userId>/<patientId>/<consultationId>/`. A segment is
 * written as `<index>.open.<extension>` and renamed to `<index>.<milliseconds>.<extension>` when it
 * is finalized. The directory is the only record of them, so a crash cannot leave a list stale.
 */
import type { AudioFiles, UploadPart } from '../adapters/audioFiles';
import type { Recording } from '../domain/recording';
import { Mutex } from '../helpers/mutex';
import type { Language } from '../i18n/languages';

const OPEN_MARKER = 'open';
const FILE_NAME_PATTERN = /^(\d+)\.(open|\d+)\.\w+$/;

interface Segment {
  fileName: string;
  index: number;
  /** Null while the segment is not finalized. */
  milliseconds: number | null;
}

export class SegmentFiles {
  private readonly recoveryMutex = new Mutex();

  constructor(
    private readonly audioFiles: AudioFiles,
    private readonly userId: string,
  ) {}

  /** Where the recorder writes the next segment. */
  async allocateSegment(recording: Recording, extension: string) {
    const directory = await this.audioFiles.createDirectory(this.getPathIds(recording));
    const lastIndex = (await this.listSegments(recording)).at(-1)?.index ?? 0;
    const fileName = `${lastIndex + 1}.${OPEN_MARKER}.${extension}`;
    return { fileName, path: `${directory}/${fileName}` };
  }

  /** A segment with no duration holds no audio, and stays out of the upload. */
  async markFinalized(recording: Recording, fileName: string, milliseconds: number): Promise<void> {
    if (milliseconds >= 1) {
      const finalName = fileName.replace(OPEN_MARKER, String(Math.round(milliseconds)));
      await this.audioFiles.renameFile(this.getPathIds(recording), fileName, finalName);
    }
  }

  /**
   * Keeps the decodable part of segments that were never finalized, and resolves to the total
   * milliseconds of the recording. The recorder must not be writing to it.
   */
  recoverSegments(recording: Recording): Promise<number> {
    return this.recoveryMutex.runExclusive(async () => {
      const pathIds = this.getPathIds(recording);
      let total = 0;
      for (const { fileName, milliseconds } of await this.listSegments(recording)) {
        const duration =
          milliseconds ?? (await this.audioFiles.measureUnfinalizedFile(pathIds, fileName));
        if (milliseconds === null) {
          await this.markFinalized(recording, fileName, duration);
        }
        total += duration;
      }
      return total;
    });
  }

  /** The finalized segments in recording order. */
  async listUploadParts(recording: Recording): Promise<UploadPart[]> {
    return (await this.listSegments(recording))
      .filter(({ milliseconds }) => milliseconds !== null)
      .map(({ fileName }) => this.audioFiles.getUploadPart(this.getPathIds(recording), fileName));
  }

  /** An open recording for each directory on disk, which does not hold its spoken language. */
  async findRecordings(language: Language): Promise<Recording[]> {
    const recordings: Recording[] = [];
    for (const patientId of await this.audioFiles.listFileNames([this.userId])) {
      for (const consultationId of await this.audioFiles.listFileNames([this.userId, patientId])) {
        recordings.push({ consultationId, patientId, language, stage: 'open', failure: null });
      }
    }
    return recordings;
  }

  removeSegments(recording: Recording): Promise<void> {
    return this.audioFiles.removeDirectory(this.getPathIds(recording));
  }

  private getPathIds({ patientId, consultationId }: Recording): string[] {
    return [this.userId, patientId, consultationId];
  }

  private async listSegments(recording: Recording): Promise<Segment[]> {
    const fileNames = await this.audioFiles.listFileNames(this.getPathIds(recording));
    return fileNames
      .flatMap(fileName => {
        const [, index, duration] = FILE_NAME_PATTERN.exec(fileName) ?? [];
        const milliseconds = duration === OPEN_MARKER ? null : Number(duration);
        return index ? { fileName, index: Number(index), milliseconds } : [];
      })
      .sort((left, right) => left.index - right.index);
  }
}
