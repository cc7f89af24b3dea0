import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { PushButton } from '../buttons';
import { Txt } from '../Txt';
import { ModalLayer } from './ModalLayer';
import { QuestionDesk, type Question } from './QuestionDesk';
import { SheetCard } from './SheetCard';

const DeskContext = createContext<QuestionDesk | null>(null);

function useDesk(): QuestionDesk {
  const desk = useContext(DeskContext);
  if (!desk) {
    throw new Error('Dialogs need a DialogHost above them');
  }
  return desk;
}

/** Asks in a dialog. The answer comes once the dialog has gone, so anything may be opened next. */
export const useAskUser = (): ((question: Question) => Promise<boolean>) => useDesk().ask;

function QuestionSheet({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer(answer: boolean): void;
}): ReactElement {
  const { title, message, yes, no = yes ? 'Cancel' : 'OK', destructive } = question;
  const [answer, setAnswer] = useState<boolean>();
  const decline = (): void => setAnswer(given => given ?? false);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <ModalLayer
      open={answer === undefined}
      title={title}
      onClose={decline}
      onClosed={() => onAnswer(answer ?? false)}
    >
      <SheetCard
        title={title}
        onClose={decline}
        actions={
          <>
            {yes ? (
              <PushButton
                label={yes}
                look={destructive ? 'danger' : 'primary'}
                onPress={() => setAnswer(given => given ?? true)}
              />
            ) : null}
            <PushButton label={no} look={yes ? 'outline' : 'primary'} onPress={decline} />
          </>
        }
      >
        {message ? <Txt tone="muted">{message}</Txt> : null}
      </SheetCard>
    </ModalLayer>
  );
}

/**
 * Where dialogs appear. iOS presents only from the topmost modal, so each modal has an outlet.
 * While that modal `isClosing` it cannot present, so a question waits for the outlet below.
 */
export function DialogOutlet({ isClosing = false }: { isClosing?: boolean }): ReactNode {
  const desk = useDesk();
  const outlet = useId();
  useEffect(() => desk.addOutlet(outlet), [desk, outlet]);
  const question = useSyncExternalStore(desk.subscribe, () => desk.questionFor(outlet));
  return (
    question &&
    !isClosing && (
      <QuestionSheet
        key={question.id}
        question={question}
        onAnswer={answer => desk.answer(question, answer)}
      />
    )
  );
}

export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [desk] = useState(() => new QuestionDesk());
  return (
    <DeskContext.Provider value={desk}>
      <DialogOutlet />
      {children}
    </DeskContext.Provider>
  );
}
