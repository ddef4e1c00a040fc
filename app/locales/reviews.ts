import { wording } from './wording';

export const reviews = wording(
  {
    write: 'Write a review',
    edit: 'Edit your review',
    none: 'No reviews yet',
    noneHint: 'Been here? Tell others what it was like.',
    rating: 'Rating',
    stars: '{{stars}} of 5 stars',
    chooseStars: 'Choose 1 to 5 stars.',
    text: 'Your review',
    textPrompt: 'How were the water, the way in and the crowd?',
    textHint: 'Optional. Up to {{limit}} characters.',
    save: 'Save review',
    saved: 'Review saved.',
    deleted: 'Review deleted.',
  },
  {
    write: '리뷰 쓰기',
    edit: '내 리뷰 수정',
    none: '아직 리뷰가 없어요',
    noneHint: '다녀오셨다면 어땠는지 알려 주세요.',
    rating: '별점',
    stars: '5점 만점에 {{stars}}점',
    chooseStars: '별점을 골라 주세요.',
    text: '리뷰 내용',
    textPrompt: '물 상태, 가는 길, 붐비는 정도는 어땠나요?',
    textHint: '선택 사항이에요. {{limit}}자까지 쓸 수 있어요.',
    save: '리뷰 저장',
    saved: '리뷰를 저장했어요.',
    deleted: '리뷰를 삭제했어요.',
  },
);
