import { MOST_REPEATS } from '../constants/limits';
import { doseText } from '../doses/units';
import type { TimeText } from '../utils/timeText';
import type { Question } from './questions';
import { reminderTitle, ringTimesText } from './wording';

interface QuestionText {
  title: string;
  message: string;
  details?: [label: string, text: string][];
  agree: string;
  decline: string;
}

export const questionText = (question: Question, time: TimeText): QuestionText => {
  const { childName, dose, standing } = question;
  const had = `${childName} had ${doseText(dose)} at ${time.when(dose.givenAt)}.`;
  const title = reminderTitle(standing.reminder);
  if (question.kind === 'replace') {
    return {
      title: `Replace the ${title} reminder?`,
      message: `${had} A reminder is still counting from another dose.`,
      details: [
        ['Current times', ringTimesText(standing, time, MOST_REPEATS)],
        ['New times', ringTimesText(question.replacement, time, MOST_REPEATS)],
      ],
      agree: 'Replace with new interval',
      decline: 'Keep',
    };
  }
  const due = time.when(question.occurrence.at);
  const state = question.occurrence === standing.current ? 'was due at' : 'is set to ring at';
  return {
    title: `Skip the ${due} reminder?`,
    message: `${had} “${title}” ${state} ${due}.`,
    agree: 'Skip',
    decline: 'Keep',
  };
};
