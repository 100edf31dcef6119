rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Only the server writes the account document. Whatever is not matched is closed.
    match /users/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
    }
  }
}
