import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  DetailHeading,
  LanguagePills,
  Pill,
  PillGroup,
  ScreenFrame,
  ScrollBody,
  TitledGroup,
  Txt,
  WhenLoaded,
} from '../../../components';
import { useLocale } from '../../../hooks';
import { useLanguageScreen } from '../hooks/useLanguageScreen';

export function LanguageScreen(): ReactElement {
  const { t } = useLocale();
  const model = useLanguageScreen();
  return (
    <ScreenFrame>
      <DetailHeading title={t(msg`Language`)} onBack={model.goBack} />
      <ScrollBody>
        <TitledGroup title={t(msg`App language`)}>
          <PillGroup role="radiogroup" name={t(msg`App language`)}>
            {model.screenChoices.map(({ value, label }) => (
              <Pill
                key={value}
                role="radio"
                label={label}
                on={value === model.screenValue}
                className="w-full"
                onPress={() => model.selectScreenLanguage(value)}
              />
            ))}
          </PillGroup>
          <Txt variant="small" tone="muted">
            {t(msg`Numbers and dates follow the phone’s region.`)}
          </Txt>
        </TitledGroup>
        <WhenLoaded
          source={model.documentLanguage}
          errorTitle={t(msg`Could not open your settings`)}
        >
          {language => (
            <TitledGroup title={t(msg`PDF language`)}>
              <LanguagePills
                name={t(msg`PDF language`)}
                value={language}
                onChange={model.selectDocumentLanguage}
              />
              <Txt variant="small" tone="muted">
                {t(
                  msg`For PDFs and their e-mails. A project or a single form can have its own. What you type is never translated.`,
                )}
              </Txt>
            </TitledGroup>
          )}
        </WhenLoaded>
      </ScrollBody>
    </ScreenFrame>
  );
}
