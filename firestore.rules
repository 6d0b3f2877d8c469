rules_version = '2';

// Whatever is not allowed here is denied. The one write open to phones is an
// owner's display name; all others go through the functions in server/.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A claim lives on in a token for an hour, so the profile must agree.
    function isModerator() {
      return request.auth != null
        && request.auth.token.get('moderator', false) == true
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.role == 'moderator';
    }

    function isBanned(profile) {
      return profile.get('bannedUntil', null) != null
        && profile.bannedUntil > request.time;
    }

    // size() would count an emoji twice, where the app's form counts it once.
    function isDisplayName(name) {
      return name is string
        && name == name.trim()
        && name.matches('.{3,20}');
    }

    // Closed checks too: that is how phones learn that they closed. A closed
    // report's text and reporter are only in closedChecks.
    match /checks/{checkId} {
      allow read: if true;
    }

    match /mobileUpdates/{checkId} {
      allow read: if true;
    }

    // Each is found by name, so nobody needs to list them.
    match /packs/{name} {
      allow get: if true;
    }

    match /packs/{name}/parts/{partId} {
      allow get: if true;
    }

    match /closedChecks/{checkId} {
      allow read: if isUser(resource.data.reporterId) || isModerator();
    }

    // isRenamed asks the server to put the name on the owner's live reports.
    match /users/{userId} {
      allow read: if isUser(userId) || isModerator();
      allow update: if isUser(userId)
        && !isBanned(resource.data)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName', 'isRenamed'])
        && request.resource.data.get('isRenamed', false) is bool
        && isDisplayName(request.resource.data.displayName);
    }

    match /users/{reporterId}/reports/{reportId} {
      allow read: if isUser(reporterId) || isModerator();
    }

    match /votes/{voteId} {
      allow read: if isModerator() || isUser(resource.data.userId);
    }

    match /corrections/{correctionId} {
      allow read: if isModerator();
    }

    match /suggestions/{suggestionId} {
      allow read: if isModerator();
    }

    match /auditEvents/{eventId} {
      allow read: if isModerator();
    }
  }
}
