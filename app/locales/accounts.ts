import { wording } from './wording';

export const accounts = wording(
  {
    signIn: 'Sign In',
    sessionEnded: 'You have been signed out. Sign in again to go on.',
    membersOnly: { title: 'This is for members', hint: 'Sign in with Apple, Google or Kakao to go on.' },
    welcome: 'Sign in to keep favorites, add spots and share what you find.',
    provider: { apple: 'Apple', google: 'Google', kakao: 'Kakao' },
    signInWith: { apple: 'Sign in with Apple', google: 'Sign in with Google', kakao: 'Sign in with Kakao' },
    asGuest: 'Go on as a guest',
    failed: 'You are not signed in',
    ageLimit: 'You must be 14 or older to sign up.',
    tooYoung: 'No account was made, and nothing about you was saved. The map, the board and SOS work without one.',
    trial: {
      title: 'Trial sign-in',
      text: 'This server is a local trial, so {{provider}} is not contacted. There is no password.',
      member: 'As a member',
      operator: 'As an operator',
      name: 'Trial name',
      nameHint: 'Any name will do. The same name and button return to the same account.',
      operatorHint:
        'An operator reviews edit requests and reports. This works only on the computer that runs the trial.',
      enter: 'Continue',
    },
    profile: {
      title: 'Set up your account',
      birthYear: 'Birth year',
      birthYearHint: 'Four digits. It is used only to check your age, and nobody sees it.',
      birthday: 'Have you had your birthday this year?',
      passed: 'Yes',
      notYet: 'Not yet',
      answer: 'Choose an answer.',
      nickname: 'Nickname',
      nicknameHint: '{{min}} to {{max}} characters. It shows on your posts, reviews and messages.',
      unseen: 'Use only visible characters, on one line.',
      send: 'Sign up',
    },
    my: {
      guest: 'Guest',
      member: '{{provider}} account',
      operator: '{{provider}} account · Operator',
      activity: 'My activity',
      manage: 'Manage',
    },
    settings: {
      help: 'Help and safety',
      support: 'Support chat',
      noSupport: 'The operator has not set one up.',
      supportUnknown: 'The link shows once the server has been reached.',
      supportFailed: 'No app could open the support chat.',
      account: 'Account',
      signOut: 'Sign out',
      signedOut: 'Signed out',
    },
    leave: {
      row: 'Delete account',
      title: 'Delete your account?',
      erased:
        'This erases your nickname, birth year, favorites, reservations, likes, open reports and blocks, and the drafts and searches on this phone. It cannot be undone.',
      stays:
        'Your spots stay on the map. Your reviews, posts, comments and messages stay under "deleted user", so delete first any review, post or comment that should go.',
      remembered:
        'A scrambled form of your sign-in id is kept for 30 days, only so that signing up again does not reset a mute or a limit.',
      confirm: 'Delete for good',
      done: 'Your account has been deleted.',
    },
    credits: {
      spots: {
        title: 'Starter spots',
        lines: {
          kto: 'Beaches and valleys: Korea Tourism Organization (한국관광공사) TourAPI, August 2026.',
          mois: 'Managed valley sites, depths, accident records and danger zones: Ministry of the Interior and Safety (행정안전부), 2025.',
          khoa: 'Scuba areas: the skin-scuba index of the Korea Hydrographic and Oceanographic Agency (국립해양조사원). They mark where it forecasts, not where to enter the water.',
          community:
            'Diving pools and east-coast snorkeling: the public repositories pungdong/Pungdong-Backend, freediving-community/api-server and ygbsss-collab/snorky.',
          model: 'The snorkeling tag on 15 well-known beaches is model-labelled: it comes from a language model.',
        },
      },
      limits: {
        title: 'What to keep in mind',
        lines: {
          unchecked:
            'The starter facts were read from public copies of these sources. Nobody has checked them on site.',
          play: 'Every beach and valley is tagged for water play by default. A pin does not mean that going in is allowed or safe.',
          freedive: 'The starter spots have no open-water freediving site, only pools, until members add some.',
          terms: "TourAPI's records are said to be free to reuse. The other spot sources' terms are not confirmed.",
        },
      },
      map: {
        title: 'Map',
        lines: {
          towns: 'Town names and positions: Korea Meteorological Administration (기상청), October 2025.',
          coast: 'The coast on the web map: © OpenStreetMap contributors, under the Open Database License (ODbL).',
        },
      },
      weather: {
        title: 'Weather and sea',
        lines: {
          agencies:
            'Korea Meteorological Administration (KMA) and Korea Hydrographic and Oceanographic Agency (KHOA), under the Korea Open Government License (KOGL) type 1.',
        },
      },
    },
    errors: {
      invalid_token: 'The server could not confirm this sign-in.',
      provider_not_set_up: 'This way of signing in has not been set up. Try another one.',
      provider_unreachable: 'The server could not reach the sign-in provider. Try again in a moment.',
      provider_failed: 'The sign-in provider reported a problem. Try again, or try another one.',
      provider_needs_phone: 'Signing in works in the phone app. Here you can browse as a guest.',
      apple_needs_iphone: 'Sign in with Apple works on an iPhone. Try another way.',
      sign_up_expired: 'This sign-in has expired. Start it again.',
      nickname_taken: 'That nickname is taken. Choose another.',
      trial_not_direct: 'The trial sign-in works only at an address that the server printed when it started.',
      trial_operator_local: 'An operator can sign in only on the computer that runs the trial.',
    },
  },
  {
    signIn: '로그인',
    sessionEnded: '로그아웃되었어요. 계속하려면 다시 로그인해 주세요.',
    membersOnly: { title: '회원만 이용할 수 있어요', hint: 'Apple, Google, 카카오 계정으로 로그인해 주세요.' },
    welcome: '로그인하면 장소를 저장하고, 새 장소와 현장 소식을 나눌 수 있어요.',
    provider: { apple: 'Apple', google: 'Google', kakao: '카카오' },
    signInWith: { apple: 'Apple로 로그인', google: 'Google로 로그인', kakao: '카카오 로그인' },
    asGuest: '로그인 없이 둘러보기',
    failed: '로그인하지 못했어요',
    ageLimit: '만 14세 이상만 가입할 수 있어요.',
    tooYoung: '계정을 만들지 않았고, 입력한 정보도 저장하지 않았어요. 지도, 게시판, SOS는 가입 없이 쓸 수 있어요.',
    trial: {
      title: '체험용 로그인',
      text: '체험용 서버라서 {{provider}}에 연결하지 않아요. 비밀번호도 없어요.',
      member: '회원으로',
      operator: '운영자로',
      name: '체험용 이름',
      nameHint: '아무 이름이나 괜찮아요. 같은 버튼과 이름으로 들어오면 같은 계정이에요.',
      operatorHint: '운영자는 수정 요청과 신고를 검토해요. 체험 서버를 실행한 컴퓨터에서만 들어갈 수 있어요.',
      enter: '계속',
    },
    profile: {
      title: '가입 정보를 입력해 주세요',
      birthYear: '출생 연도',
      birthYearHint: '네 자리 숫자예요. 나이 확인에만 쓰고 공개하지 않아요.',
      birthday: '올해 생일이 지났나요?',
      passed: '지났어요',
      notYet: '아직이에요',
      answer: '하나를 골라 주세요.',
      nickname: '닉네임',
      nicknameHint: '{{min}}~{{max}}자. 게시글, 후기, 채팅에 표시돼요.',
      unseen: '눈에 보이는 글자만 한 줄로 적어 주세요.',
      send: '가입하기',
    },
    my: {
      guest: '둘러보는 중',
      member: '{{provider}} 계정',
      operator: '{{provider}} 계정 · 운영자',
      activity: '내 활동',
      manage: '관리',
    },
    settings: {
      help: '도움말과 안전',
      support: '문의 채팅방',
      noSupport: '운영자가 아직 열지 않았어요.',
      supportUnknown: '서버에 연결되면 링크가 나타나요.',
      supportFailed: '문의 채팅방을 열 수 있는 앱이 없어요.',
      account: '계정',
      signOut: '로그아웃',
      signedOut: '로그아웃했어요',
    },
    leave: {
      row: '회원 탈퇴',
      title: '정말 탈퇴할까요?',
      erased:
        '닉네임, 출생 연도, 즐겨찾기, 예약, 좋아요, 처리 전 신고, 차단 목록과 이 휴대폰의 임시 저장 글, 검색 기록이 지워져요. 되돌릴 수 없어요.',
      stays:
        '등록한 장소는 지도에 남아요. 후기, 게시글, 댓글, 채팅은 "탈퇴한 사용자"의 글로 남으니, 지우고 싶은 후기, 게시글, 댓글은 먼저 삭제해 주세요.',
      remembered:
        '재가입으로 채팅 금지나 이용 제한이 풀리지 않도록, 로그인 식별자를 알아볼 수 없게 바꾼 값을 30일 동안 보관해요.',
      confirm: '탈퇴하기',
      done: '탈퇴가 완료되었어요.',
    },
    credits: {
      spots: {
        title: '기본 장소',
        lines: {
          kto: '해수욕장과 계곡: 한국관광공사 TourAPI, 2026년 8월.',
          mois: '물놀이 관리지역, 수심, 사고 이력, 위험구역: 행정안전부, 2025년.',
          khoa: '스쿠버 해역: 국립해양조사원 스킨스쿠버 지수. 입수 지점이 아니라 예보 지점이에요.',
          community:
            '다이빙 풀과 동해안 스노클링: 공개 저장소 pungdong/Pungdong-Backend, freediving-community/api-server, ygbsss-collab/snorky.',
          model: '잘 알려진 해변 15곳의 스노클링 표시는 언어 모델이 붙였어요.',
        },
      },
      limits: {
        title: '알아 둘 점',
        lines: {
          unchecked: '기본 장소 정보는 위 자료의 공개 사본에서 가져왔고, 현장에서 확인하지 않았어요.',
          play: '모든 해변과 계곡에 물놀이 표시를 기본으로 붙였어요. 지도에 있다고 입수가 허용되거나 안전한 것은 아니에요.',
          freedive: '기본 장소에는 야외에서 프리다이빙할 곳이 없어요. 회원이 등록하기 전까지는 다이빙 풀만 나와요.',
          terms: 'TourAPI 자료는 이용 제한이 없다고 알려져 있어요. 나머지 장소 자료의 이용 조건은 확인하지 못했어요.',
        },
      },
      map: {
        title: '지도',
        lines: {
          towns: '시군구 이름과 위치: 기상청, 2025년 10월.',
          coast: '웹 지도의 해안선: © OpenStreetMap contributors, Open Database License(ODbL).',
        },
      },
      weather: {
        title: '날씨와 바다',
        lines: { agencies: '기상청, 국립해양조사원. 공공누리 제1유형(출처 표시)에 따라 이용해요.' },
      },
    },
    errors: {
      invalid_token: '서버가 로그인 정보를 확인하지 못했어요.',
      provider_not_set_up: '이 로그인 방법은 아직 설정되지 않았어요. 다른 방법을 이용해 주세요.',
      provider_unreachable: '서버가 로그인 서비스에 연결하지 못했어요. 잠시 후 다시 시도해 주세요.',
      provider_failed: '로그인 서비스에서 문제가 생겼어요. 다시 시도하거나 다른 방법을 이용해 주세요.',
      provider_needs_phone: '로그인은 휴대폰 앱에서 할 수 있어요. 여기서는 로그인 없이 둘러볼 수 있어요.',
      apple_needs_iphone: 'Apple 로그인은 iPhone에서만 할 수 있어요. 다른 방법을 이용해 주세요.',
      sign_up_expired: '로그인 시간이 지났어요. 처음부터 다시 해 주세요.',
      nickname_taken: '이미 쓰고 있는 닉네임이에요. 다른 닉네임을 골라 주세요.',
      trial_not_direct: '체험용 로그인은 서버가 시작할 때 알려 준 주소에서만 할 수 있어요.',
      trial_operator_local: '운영자는 체험 서버를 실행한 컴퓨터에서만 로그인할 수 있어요.',
    },
  },
);
