import { Signal } from '../../domain/Signal';

export interface Question {
  title: string;
  message?: string;
  /** The button that answers yes. Without one the dialog only informs. */
  yes?: string;
  /** The button that answers no: "Cancel", or "OK" where there is no yes. */
  no?: string;
  destructive?: boolean;
}

export interface AskedQuestion extends Question {
  id: number;
  resolve(answer: boolean): void;
}

/** Lines questions up, and hands the first to the outlet that is on top. */
export class QuestionDesk {
  private readonly changes = new Signal();
  private waiting: AskedQuestion[] = [];
  private outlets: string[] = [];
  private asked = 0;
  readonly subscribe = this.changes.subscribe;

  /** A duplicate of a pending `question` resolves false, so a double tap is confirmed only once. */
  readonly ask = (question: Question): Promise<boolean> => {
    const isDuplicate = this.waiting.some(
      ({ title, message }) => title === question.title && message === question.message,
    );
    if (isDuplicate) {
      return Promise.resolve(false);
    }
    return new Promise(resolve => {
      this.waiting.push({ ...question, id: ++this.asked, resolve });
      this.changes.emit();
    });
  };

  answer(question: AskedQuestion, answer: boolean): void {
    this.waiting = this.waiting.filter(other => other !== question);
    this.changes.emit();
    question.resolve(answer);
  }

  questionFor(outlet: string): AskedQuestion | undefined {
    return this.outlets.at(-1) === outlet ? this.waiting[0] : undefined;
  }

  addOutlet(outlet: string): () => void {
    this.outlets.push(outlet);
    this.changes.emit();
    return () => {
      this.outlets = this.outlets.filter(other => other !== outlet);
      this.changes.emit();
    };
  }
}
