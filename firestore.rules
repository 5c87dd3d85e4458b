rules_version = '2';

// Anything without a rule is denied. Functions use the Admin SDK, which bypasses these rules.
// No client deletes a document: a deletion is a `deletedAt` tombstone.
service cloud.firestore {
  match /databases/{database}/documents {
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      function getChangedKeys() {
        return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys();
      }

      // True when the owner changes nothing but the common fields and `clientKeys`.
      function isOwnerWrite(recordId, clientKeys) {
        let data = request.resource.data;
        return isOwner()
          && getChangedKeys().hasOnly(clientKeys.concat(['id', 'userId', 'deletedAt', 'updatedAt']))
          && data.id == recordId
          && data.userId == userId
          && data.updatedAt == request.time
          && isOptionalText(data.deletedAt, 30);
      }

      match /{collection}/{recordId} {
        allow read: if isOwner() && collection in [
          'account', 'accountantRequests', 'clients', 'deadlines', 'guideProgress', 'imports',
          'invoices', 'issuer', 'receipts', 'setAsides', 'taxPractice', 'taxProfile',
          'transactions', 'transferSettings'
        ];
      }

      match /account/{recordId} {
        allow create, update: if isOwnerWrite(recordId, ['email', 'locale', 'createdAt']);
      }
    }
  }
}
