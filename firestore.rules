rules_version = '2';

// The keys repeat functions/contract/records.js and the numbers repeat limits.js beside it.
// test/emulator/recordRules.test.js holds them together. Whatever is not matched is closed.
service cloud.firestore {
  match /databases/{database}/documents {
    function isText(value, shortest, longest) {
      return value is string && value.size() >= shortest && value.size() <= longest;
    }

    function isBetween(value, lowest, highest) {
      return value is number && value >= lowest && value <= highest;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // One fixed width, so that times compare as text.
    function isTime(value) {
      return value is string && value.matches(
        '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3])(:[0-5][0-9]){2}[.][0-9]{3}Z'
      );
    }

    function hasKeys(record, ownKeys) {
      let keys = ownKeys.concat(['id', 'userId', 'updatedAt', 'deletedAt', 'syncedAt']);
      return record.keys().hasAll(keys) && record.keys().hasOnly(keys);
    }

    function isLive(record, ownKeys) {
      return record.deletedAt == null && hasKeys(record, ownKeys);
    }

    function isTombstone(record) {
      return isTime(record.deletedAt) && hasKeys(record, []);
    }

    function isUploadTombstone(record) {
      return isTime(record.deletedAt) && hasKeys(record, ['remoteKey'])
        && isText(record.remoteKey, 1, 1024);
    }

    function wentWithParent(record) {
      return record.deletedAt != null && record.deletedAt > record.updatedAt;
    }

    function isSettings(record) {
      return isLive(record, ['language', 'areaUnit', 'tempUnit'])
        && record.language in [null, 'en', 'bg', 'cs', 'ro']
        && record.areaUnit in ['ha', 'ac']
        && record.tempUnit in ['C', 'F'];
    }

    function isField(record) {
      return isLive(record, ['name', 'boundary', 'areaHa', 'createdAt'])
        && isText(record.name, 1, 60)
        // A trigger's event holds the field before and after, and must stay under 512 KB.
        && isText(record.boundary, 1, 240000)
        && isBetween(record.areaHa, 0.1, 10000)
        && isTime(record.createdAt);
    }

    function isSeason(record) {
      return isLive(record, ['fieldId', 'year', 'crop', 'sowingDate', 'harvestDate', 'isPlan'])
        && isId(record.fieldId)
        && record.year is int && isBetween(record.year, 1800, 2200)
        && (record.crop == null || isText(record.crop, 1, 60))
        && (record.sowingDate == null || isDate(record.sowingDate))
        && (record.harvestDate == null || isDate(record.harvestDate))
        && record.isPlan is bool;
    }

    function isPreference(record) {
      return isLive(record, ['kind', 'key', 'fieldId', 'value'])
        && record.kind in ['cropRules', 'ownCrops', 'ruledOut', 'accepted', 'targets', 'sequences']
        && isText(record.key, 0, 200)
        && (record.fieldId == null || isId(record.fieldId))
        && isText(record.value, 1, 20000);
    }

    function isNote(record) {
      return isLive(record, ['fieldId', 'title', 'body', 'lat', 'lon', 'status', 'createdAt'])
        && (record.fieldId == null || isId(record.fieldId))
        && isText(record.title, 1, 100)
        && isText(record.body, 0, 2000)
        && isBetween(record.lat, -90, 90)
        && isBetween(record.lon, -180, 180)
        && record.status in ['open', 'resolved']
        && isTime(record.createdAt);
    }

    function isPhoto(record) {
      return isLive(record, ['noteId', 'remoteKey', 'width', 'height', 'uploadState', 'createdAt'])
        && isId(record.noteId)
        && (record.remoteKey == null || isText(record.remoteKey, 1, 1024))
        && record.width is int && isBetween(record.width, 1, 2048)
        && record.height is int && isBetween(record.height, 1, 2048)
        && record.uploadState in ['pending', 'uploaded', 'failed']
        && isTime(record.createdAt);
    }

    function isUserMessage(record) {
      return isLive(record, ['from', 'text', 'createdAt'])
        && record.from == 'user'
        && isText(record.text, 1, 2000)
        && isTime(record.createdAt);
    }

    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      function account() {
        return get(/databases/$(database)/documents/users/$(uid)).data;
      }

      // A deleted account's token stays valid for up to an hour.
      function isActiveOwner() {
        return isOwner() && account().status == 'active';
      }

      function sent() {
        return request.resource.data;
      }

      function isOwnWrite(id) {
        return isActiveOwner()
          && isId(id) && sent().id == id
          && sent().userId == uid
          && isTime(sent().updatedAt)
          && sent().syncedAt == request.time;
      }

      // The newest edit wins here, so a device can push a batch without reading it first.
      function isNewest() {
        return resource == null || sent().updatedAt > resource.data.updatedAt;
      }

      function wasLive() {
        return resource != null && resource.data.deletedAt == null;
      }

      function keeps(key) {
        return !wasLive() || sent()[key] == resource.data[key];
      }

      // Going with a field or note, or coming back with it, is no edit: updatedAt stays, so it
      // cannot beat a real one.
      function followsParent() {
        return sent().updatedAt == resource.data.updatedAt
          && (wasLive()
            ? wentWithParent(sent())
            : wentWithParent(resource.data) && sent().deletedAt == null);
      }

      // Nor is it an edit when a note loses its field or gets it back.
      function followsField() {
        return wasLive()
          && (sent().fieldId == null || resource.data.fieldId == null)
          && sent().diff(resource.data).affectedKeys().hasOnly(['fieldId', 'syncedAt']);
      }

      // Status, field count and any role or plan live here, where only the server writes.
      allow get: if isOwner() && resource.data.status == 'active';

      match /{collection}/{id} {
        allow read: if isActiveOwner() && collection in [
          'settings', 'fields', 'seasons', 'preferences', 'notes', 'photos', 'messages',
          'imagery', 'scenes'
        ];
      }

      match /settings/{id} {
        allow create, update: if isOwnWrite(id) && isNewest() && id == uid && isSettings(sent());
      }

      match /fields/{id} {
        allow create, update: if isOwnWrite(id) && isNewest()
          && (isTombstone(sent()) || (isField(sent()) && (wasLive() || account().fieldCount < 500)));
      }

      match /seasons/{id} {
        allow create, update: if isOwnWrite(id) && (isNewest() || followsParent())
          && (isTombstone(sent()) || (isSeason(sent()) && keeps('fieldId') && keeps('year')));
      }

      match /preferences/{id} {
        allow create, update: if isOwnWrite(id) && (isNewest() || followsParent())
          && (isTombstone(sent()) || isPreference(sent()));
      }

      match /notes/{id} {
        allow create, update: if isOwnWrite(id) && (isNewest() || followsField())
          && (isTombstone(sent()) || isNote(sent()));
      }

      match /photos/{id} {
        allow create, update: if isOwnWrite(id) && (isNewest() || followsParent())
          && (isTombstone(sent()) || isUploadTombstone(sent())
            || (isPhoto(sent()) && keeps('noteId')));
      }

      match /messages/{id} {
        allow create: if isOwnWrite(id) && isUserMessage(sent());
      }
    }
  }
}
