import type { RunningApp } from '../host/launchApp';
import { getTextContent, isText, type NativeView } from '../host/NativeView';
import { getTopWindow, listExposedViews } from './accessibility';
import { AppDriver } from './AppDriver';
import { createBackTranslator, type TranslatedLanguage } from './createBackTranslator';
import type { NamePattern } from './findElement';

/** Drives translated screens by their English names, so that one tour serves every language. */
export class TranslatedAppDriver extends AppDriver {
  private readonly translateBack: (text: string) => string[];

  constructor(host: RunningApp, onSettled: (action: string) => void, language: TranslatedLanguage) {
    super(host, onSettled);
    this.translateBack = createBackTranslator(language);
  }

  override getElement(name: NamePattern, role?: string): NativeView {
    return super.getElement(this.findDisplayedName(name, super.listNames(role)), role);
  }

  override hasElement(name: NamePattern, role?: string): boolean {
    return super.hasElement(this.findDisplayedName(name, super.listNames(role)), role);
  }

  override listNames(role?: string): string[] {
    return super.listNames(role).map(name => this.translateBack(name)[0]);
  }

  override getScreenText(): string {
    return listExposedViews(getTopWindow(this.host.rootView))
      .filter(isText)
      .map(view => this.translateBack(getTextContent(view))[0])
      .join(' ');
  }

  override answerAlert(buttonName: string): Promise<void> {
    const displayedNames = this.host.alerts.current?.buttons.map(({ name }) => name) ?? [];
    return super.answerAlert(this.findDisplayedName(buttonName, displayedNames));
  }

  /** Also chooses English when the first PDF asks, so that a tour's PDFs and e-mails are English. */
  override async settle(action?: string, durationMs?: number): Promise<void> {
    await super.settle(action, durationMs);
    if (this.isModalOpen && this.hasElement('Which language for your PDFs?')) {
      await this.tap('English');
    }
  }

  private findDisplayedName<Name extends NamePattern>(
    englishName: Name,
    displayedNames: string[],
  ): string | Name {
    const isMatch = (text: string): boolean =>
      typeof englishName === 'string' ? text === englishName : englishName.test(text);
    return displayedNames.find(name => this.translateBack(name).some(isMatch)) ?? englishName;
  }
}
