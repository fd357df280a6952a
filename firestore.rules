rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // The ID token of a deleted user stays valid for up to an hour.
    function isSignedIn() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/deletedUsers/$(request.auth.uid));
    }

    function isOwner(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isId(value) {
      return isText(value, 200);
    }

    function isTextList(value, maxCount, maxTotalLength) {
      return value is list && value.size() <= maxCount && isText(value.join(''), maxTotalLength);
    }

    function isTextMap(value, maxCount, maxTotalLength) {
      return value is map && isTextList(value.values(), maxCount, maxTotalLength);
    }

    // Checks the sync protocol, and that the record has no keys but its metadata and `keys`.
    function isRecordWrite(uid, keys) {
      let data = request.resource.data;
      let head = getAfter(/databases/$(database)/documents/users/$(uid)/sync/head).data;
      return isOwner(uid)
        && data.keys().hasOnly(keys.concat(['updatedAt', 'deletedAt', 'revision', 'writerId']))
        && data.revision == head.revision
        && isId(data.writerId)
        && data.get('deletedAt', 0) is number
        && data.updatedAt is number
        && (resource == null || data.updatedAt > resource.data.updatedAt);
    }

    function getData() {
      return request.resource.data;
    }

    match /users/{uid} {
      // A collection without a write rule below is written only by the server: entitlements,
      // usageCounters, simulationAttempts, simulationResults, corrections, photoPages and
      // tutorMessages.
      match /{collection}/{id} {
        allow read: if isOwner(uid);
      }

      match /sync/head {
        allow create, update: if isOwner(uid)
          && getData().keys().hasOnly(['revision'])
          && getData().revision is int
          && getData().revision == (resource == null ? 0 : resource.data.revision) + 1;
      }

      match /profile/{id} {
        allow create, update: if id == 'profile'
          && isRecordWrite(uid, [
            'createdAt', 'language', 'themePreference', 'newCardsPerDay', 'minutesPerDay'
          ])
          && getData().createdAt is number
          && getData().language in ['ro', 'en']
          && getData().themePreference in ['system', 'light', 'dark']
          && getData().get('minutesPerDay', 1) is int
          && getData().get('minutesPerDay', 1) > 0
          && getData().newCardsPerDay is int;
      }

      match /chosenSubjects/{id} {
        allow create, update: if isRecordWrite(uid, ['syllabusVariants'])
          && isTextList(getData().syllabusVariants, 20, 500);
      }

      match /lessonProgress/{id} {
        allow create, update: if isRecordWrite(uid, ['isCovered'])
          && getData().isCovered is bool;
      }

      match /studyPositions/{id} {
        allow create, update: if isRecordWrite(uid, ['activity', 'chapterId', 'lessonId'])
          && getData().activity in ['lesson', 'exercises']
          && isId(getData().chapterId)
          && (getData().lessonId == null || isId(getData().lessonId));
      }

      match /drafts/{id} {
        allow create, update: if isRecordWrite(uid, ['text', 'finalAnswer'])
          && isText(getData().text, 20000)
          && isText(getData().finalAnswer, 20000);
      }

      match /draftStates/{id} {
        allow create, update: if isRecordWrite(uid, [
            'isOnPaper', 'paperWordCount', 'isSubmitted', 'claimedPoints'
          ])
          && getData().isOnPaper is bool
          && (getData().paperWordCount == null || getData().paperWordCount is number)
          && getData().isSubmitted is bool
          && getData().claimedPoints is list
          && getData().claimedPoints.size() <= 50;
      }

      match /dailyTestSessions/{id} {
        allow create, update: if isRecordWrite(uid, ['startedAt', 'exerciseIds', 'outcomesById'])
          && getData().startedAt is number
          && isTextList(getData().exerciseIds, 50, 10000)
          && isTextMap(getData().outcomesById, 50, 500);
      }

      match /notes/{id} {
        allow create, update: if isRecordWrite(uid, ['html'])
          && isText(getData().html, 100000);
      }

      match /cardRevisions/{id} {
        allow create, update: if isRecordWrite(uid, ['revisedAt'])
          && getData().revisedAt is number;
      }

      match /reviewDays/{id} {
        allow create, update: if isRecordWrite(uid, []);
      }

      match /mistakeReports/{id} {
        allow create, update: if isRecordWrite(uid, [
            'contentType', 'contentId', 'reason', 'comment', 'reportedAt'
          ])
          && getData().contentType in ['exercise', 'lesson', 'workText', 'simulationItem']
          && isId(getData().contentId)
          && getData().reason in ['incorrect', 'unclear', 'typo', 'other']
          && isText(getData().comment, 1000)
          && getData().reportedAt is number;
      }

      match /attempts/{id} {
        allow create, update: if isRecordWrite(uid, [
            'exerciseId', 'isCorrect', 'answerText', 'answeredAt', 'awardedPoints'
          ])
          && isId(getData().exerciseId)
          && getData().isCorrect in [true, false, null]
          && isText(getData().answerText, 20000)
          && getData().answeredAt is number
          && getData().get('awardedPoints', 0) is number;
      }

      match /cardSchedules/{id} {
        allow create, update: if isRecordWrite(uid, [
            'packId', 'ease', 'intervalDays', 'repetitionCount', 'lapseCount', 'dueAt',
            'firstReviewedAt', 'lastReviewedAt'
          ])
          && isId(getData().packId)
          && getData().ease is number
          && getData().intervalDays is number
          && getData().repetitionCount is number
          && getData().lapseCount is number
          && getData().dueAt is number
          && getData().firstReviewedAt is number
          && getData().lastReviewedAt is number;
      }

      match /openedPacks/{id} {
        allow create, update: if isRecordWrite(uid, ['openedAt'])
          && getData().openedAt is number;
      }

      match /packs/{id} {
        allow create, update: if isRecordWrite(uid, ['title', 'source', 'createdAt'])
          && isText(getData().title, 100)
          && getData().source in ['user', 'anki', 'generated']
          && getData().createdAt is number;
      }

      match /cards/{id} {
        allow create, update: if isRecordWrite(uid, [
            'packId', 'front', 'back', 'textFormat', 'position', 'figuresByPath'
          ])
          && isId(getData().packId)
          && isText(getData().front, 20000)
          && isText(getData().back, 20000)
          && getData().textFormat in ['plain', 'markdown']
          && getData().position is number
          && isTextMap(getData().get('figuresByPath', {}), 20, 300000);
      }

      match /simulationAnswers/{id} {
        allow create, update: if isRecordWrite(uid, [
            'attemptId', 'itemId', 'text', 'finalAnswer', 'isOnPaper', 'paperWordCount'
          ])
          && isId(getData().attemptId)
          && isId(getData().itemId)
          && isText(getData().text, 20000)
          && isText(getData().finalAnswer, 200)
          && getData().isOnPaper is bool
          && (getData().paperWordCount == null || getData().paperWordCount is number);
      }

      match /conflictCopies/{id} {
        allow create, update: if isRecordWrite(uid, [
            'collection', 'recordId', 'textsByField', 'editedAt'
          ])
          && isId(getData().collection)
          && isId(getData().recordId)
          && isTextMap(getData().textsByField, 10, 300000)
          && getData().editedAt is number;
      }
    }

    match /competitions/{weekId}/entries/{id} {
      allow read: if isSignedIn();
    }

    match /simulations/{id} {
      allow read: if true;
    }

    match /pastPapers/{id} {
      allow read: if true;
    }

    match /onlineContent/{path=**} {
      allow read: if true;
    }
  }
}
