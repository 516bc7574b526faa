import type { Problem } from '../../handover/reader';
import type { ReviewedDose, Section, UnfamiliarMedicine } from '../../handover/review';
import { counted } from '../../utils/text';

export type Row = { key: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'problem'; problem: Problem }
  | { kind: 'owner'; section: Section }
  | { kind: 'medicine'; medicine: UnfamiliarMedicine }
  | { kind: 'dose'; dose: ReviewedDose; ownChild: boolean }
  | { kind: 'known'; count: number }
);

const sectionRows = (section: Section): Row[] => {
  const { owner, named, unfamiliar, doses } = section;
  const matching = (kind: ReviewedDose['match']['kind']): ReviewedDose[] =>
    doses.filter(dose => dose.match.kind === kind);
  // Lines that name no child can each be another child's, so even one that this child has had stays in view.
  const ownChild = !named && doses.length > 1 && owner.value !== '';
  const known = matching('known');
  return [
    { key: owner.id, kind: 'owner', section },
    ...unfamiliar.map((medicine): Row => ({ key: `${owner.id} ${medicine.mapping.id}`, kind: 'medicine', medicine })),
    ...(ownChild ? doses : [...matching('double'), ...matching('new')]).map((dose): Row => ({
      key: `dose ${dose.read.id}`,
      kind: 'dose',
      dose,
      ownChild,
    })),
    ...(known.length > 0 && !ownChild
      ? [{ key: `${owner.id} known`, kind: 'known' as const, count: known.length }]
      : []),
  ];
};

/** The review as one flat list, with whatever needs the parent first. */
export const reviewRows = (problems: Problem[], sections: Section[]): Row[] => [
  ...(problems.length > 0
    ? [{ key: 'problems', kind: 'heading' as const, title: `${counted(problems.length, 'line')} couldn't be read` }]
    : []),
  ...problems.map((problem): Row => ({ key: `problem ${problem.line}`, kind: 'problem', problem })),
  ...sections.flatMap(sectionRows),
];
