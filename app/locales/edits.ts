import { wording } from './wording';

export const edits = wording(
  {
    changes: 'Your changes',
    noChanges: 'You have not changed anything yet.',
    changing: 'Changing: {{fields}}',
    undo: 'Undo: {{label}}',
    moved: 'Pin moved {{distance}}',
    moveLegend: 'The round pin is where the spot is, and the pointed one where it would go.',
    waiting: 'You have already asked for this',
    errors: { already_requested: 'You have already asked for these changes. They are waiting for an operator.' },
  },
  {
    changes: '바꾸는 내용',
    noChanges: '아직 바꾼 내용이 없어요.',
    changing: '바꾸는 항목: {{fields}}',
    undo: '되돌리기: {{label}}',
    moved: '위치 {{distance}} 이동',
    moveLegend: '동그란 핀이 지금 위치, 뾰족한 핀이 요청한 위치예요.',
    waiting: '이미 요청해 검토 중인 내용',
    errors: { already_requested: '같은 내용을 이미 요청했어요. 운영자가 검토하고 있어요.' },
  },
);
