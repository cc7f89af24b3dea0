import { safeFileName } from '../../../domain/services/numbering';
import { foldText } from '../../../domain/services/text';

/** Gives the files of one directory safe names that differ by more than case and accents. */
export class FileNameAllocator {
  private readonly foldedNames = new Set<string>();

  /** `baseName` may hold any character. A repeated one is numbered: "Plan (2).pdf". */
  allocateName(baseName: string, extension: string): string {
    const firstName = safeFileName(baseName, extension);
    const safeBaseName = firstName.slice(0, firstName.lastIndexOf('.'));
    let name = firstName;
    for (let count = 2; this.foldedNames.has(foldText(name)); count++) {
      name = `${safeBaseName} (${count}).${extension}`;
    }
    this.foldedNames.add(foldText(name));
    return name;
  }

  /** Keeps the extension of `fileName`, and gives `bin` to a name with none. */
  allocatePrefixedName(prefix: string, fileName: string): string {
    const [, baseName = fileName, extension = 'bin'] = /^(.*)\.(\w{1,8})$/s.exec(fileName) ?? [];
    return this.allocateName(`${prefix} - ${baseName}`, extension);
  }
}
