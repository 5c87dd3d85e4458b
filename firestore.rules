rules_version = '2';

// Anything without a rule is denied. Functions use the Admin SDK, which bypasses these rules.
// No client deletes a document: a deletion is a `deletedAt` tombstone.
// The checks mirror the record schemas in domain/, and test/rules fails when the two differ.
// Rules have no loops, so they check the length of a list and not its elements.
service cloud.firestore {
  match /databases/{database}/documents {
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isInteger(value, minValue, maxValue) {
      return value is int && value >= minValue && value <= maxValue;
    }

    function isList(value, minLength, maxLength) {
      return value is list && value.size() >= minLength && value.size() <= maxLength;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isTimestamp(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9:.]{5,18}Z');
    }

    function isCents(value) {
      return isInteger(value, 0, 9999999999);
    }

    function isOptionalCents(value) {
      return value == null || isCents(value);
    }

    function isSignedCents(value) {
      return isInteger(value, -9999999999, 9999999999);
    }

    function isOptionalRate(value) {
      return value == null || (value is number && value >= 0 && value <= 1);
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isOptionalDate(value) {
      return value == null || isDate(value);
    }

    function isOptionalTimestamp(value) {
      return value == null || isTimestamp(value);
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    // A saved client and an invoice's copy of it have the same fields.
    function getClientDetailKeys() {
      return [
        'type', 'name', 'firstName', 'lastName', 'vatOrCf', 'codiceFiscale', 'sdiCode', 'pec',
        'street', 'postalCode', 'city', 'province', 'country'
      ];
    }

    // The fields that the two parties to an invoice have in common.
    function hasPartyFields(data) {
      return isText(data.firstName, 300)
        && isText(data.lastName, 300)
        && isText(data.codiceFiscale, 300)
        && isText(data.street, 300)
        && isText(data.postalCode, 300)
        && isText(data.city, 300)
        && isText(data.province, 300);
    }

    function isValidClient(data) {
      return hasPartyFields(data)
        && data.type in ['business', 'person']
        && isText(data.name, 300)
        && isText(data.vatOrCf, 300)
        && isText(data.sdiCode, 300)
        && isText(data.pec, 300)
        && data.country is string && data.country.size() == 2;
    }

    match /users/{userId} {
      // Firestore accepts a revoked ID token until it expires. See functions/src/auth/revocation.ts.
      function isSessionRevoked() {
        let revocation = /databases/$(database)/documents/revocations/$(userId);
        return exists(revocation)
          && request.auth.token.auth_time < get(revocation).data.minAuthTimeSeconds;
      }

      function isOwner() {
        return request.auth != null && request.auth.uid == userId && !isSessionRevoked();
      }

      function getStoredData() {
        return resource == null ? {} : resource.data;
      }

      function getChangedKeys() {
        return request.resource.data.diff(getStoredData()).affectedKeys();
      }

      // True when the owner changes nothing but the common fields and `clientKeys`.
      function isOwnerWrite(recordId, clientKeys) {
        let data = request.resource.data;
        return isOwner()
          && getChangedKeys().hasOnly(clientKeys.concat(['id', 'userId', 'deletedAt', 'updatedAt']))
          && isId(recordId)
          && data.id == recordId
          && data.userId == userId
          && data.updatedAt == request.time
          && isOptionalTimestamp(data.deletedAt);
      }

      match /{collection}/{recordId} {
        allow read: if collection in [
          'account', 'accountantRequests', 'clients', 'deadlines', 'guideProgress', 'imports',
          'invoices', 'issuer', 'receipts', 'setAsides', 'taxPractice', 'taxProfile',
          'transactions', 'transferSettings'
        ] && isOwner();
      }

      match /account/main {
        // A tombstone would hide `plan` and `deletionRequestedAt` from the functions.
        function isValidAccount(data) {
          return isText(data.email, 254)
            && data.locale in ['en', 'it']
            && isTimestamp(data.createdAt)
            && data.deletedAt == null;
        }

        allow create, update: if isOwnerWrite('main', ['email', 'locale', 'createdAt'])
          && isValidAccount(request.resource.data);
      }

      match /accountantRequests/{recordId} {
        function isValidRequest(data) {
          return isText(data.title, 80) && data.title != ''
            && isDate(data.periodFrom)
            && isDate(data.periodTo)
            && isText(data.recipientEmail, 254) && data.recipientEmail != ''
            && isList(data.neededKinds, 1, 4)
            && data.neededKinds.hasOnly(['invoice', 'receipt', 'transaction', 'payment'])
            && isList(data.excludedDocumentIds, 0, 5000)
            && isTimestamp(data.createdAt)
            && isOptionalTimestamp(data.closedAt);
        }

        allow create, update: if isOwnerWrite(recordId, [
          'title', 'periodFrom', 'periodTo', 'recipientEmail', 'neededKinds',
          'excludedDocumentIds', 'createdAt', 'closedAt'
        ]) && isValidRequest(request.resource.data);
      }

      match /clients/{recordId} {
        allow create, update: if isOwnerWrite(recordId, getClientDetailKeys())
          && isValidClient(request.resource.data);
      }

      match /deadlines/{recordId} {
        function isValidDeadline(data) {
          return data.kind in ['payment', 'override', 'instalmentPlan', 'custom']
            && isDate(data.date)
            && isList(data.rows, 0, 60)
            && isOptionalDate(data.paidDate)
            && isOptionalCents(data.lateChargesCents)
            && (data.instalmentCount == null || isInteger(data.instalmentCount, 2, 7))
            && isOptionalText(data.title, 80)
            && isOptionalCents(data.amountCents);
        }

        allow create, update: if isOwnerWrite(recordId, [
          'kind', 'date', 'rows', 'paidDate', 'lateChargesCents', 'instalmentCount', 'title',
          'amountCents'
        ]) && isValidDeadline(request.resource.data);
      }

      match /guideProgress/{recordId} {
        function isValidGuideProgress(data) {
          return isId(data.guideId)
            && isInteger(data.step, 0, 100)
            && isOptionalTimestamp(data.exitedAt)
            && isOptionalTimestamp(data.completedAt);
        }

        allow create, update: if isOwnerWrite(recordId, [
          'guideId', 'step', 'exitedAt', 'completedAt'
        ]) && isValidGuideProgress(request.resource.data);
      }

      match /invoices/{recordId} {
        function isValidInvoice(data) {
          return data.type in ['invoice', 'creditNote']
            && isOptionalId(data.creditedInvoiceId)
            && isDate(data.date)
            && isOptionalDate(data.dueDate)
            && isOptionalId(data.clientId)
            && data.client.keys().hasOnly(getClientDetailKeys())
            && isValidClient(data.client)
            && isList(data.lines, 0, 100)
            && data.isBolloRecharged is bool
            && data.hasRivalsa is bool
            && isOptionalRate(data.withholdingRate)
            && data.isHealthService in [true, false, null]
            && isText(data.note, 2000)
            && isId(data.version)
            && isTimestamp(data.createdAt);
        }

        // A rejected invoice keeps its number, so deleting it would leave a gap in the sequence.
        // A sent invoice accepts only the replay of a write, which changes no content.
        function isAllowedByStatus() {
          let status = getStoredData().get('status', 'draft');
          return status == 'draft'
            || (status == 'rejected' && request.resource.data.deletedAt == null)
            || getChangedKeys().hasOnly(['updatedAt']);
        }

        allow create, update: if isOwnerWrite(recordId, [
          'type', 'creditedInvoiceId', 'date', 'dueDate', 'clientId', 'client', 'lines',
          'isBolloRecharged', 'hasRivalsa', 'withholdingRate', 'isHealthService', 'note',
          'version', 'createdAt'
        ]) && isAllowedByStatus() && isValidInvoice(request.resource.data);
      }

      match /issuer/main {
        function isValidIssuer(data) {
          return hasPartyFields(data)
            && isText(data.iban, 300)
            && isInteger(data.lastUsedNumber, 0, 999999)
            && (data.lastUsedNumberYear == null || data.lastUsedNumberYear is int)
            && data.isHealthProvider is bool;
        }

        allow create, update: if isOwnerWrite('main', [
          'firstName', 'lastName', 'codiceFiscale', 'street', 'postalCode', 'city', 'province',
          'iban', 'lastUsedNumber', 'lastUsedNumberYear', 'isHealthProvider'
        ]) && isValidIssuer(request.resource.data);
      }

      match /receipts/{recordId} {
        function isValidReceipt(data) {
          return data.imageKey.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,99}-(jpg|png|pdf)')
            && (resource == null || data.imageKey == resource.data.imageKey)
            && isTimestamp(data.capturedAt)
            && isOptionalId(data.transactionId);
        }

        allow create, update: if isOwnerWrite(recordId, ['imageKey', 'capturedAt', 'transactionId'])
          && isValidReceipt(request.resource.data);
      }

      match /setAsides/{recordId} {
        function isValidSetAside(data) {
          return data.kind in ['opening', 'transfer', 'withdrawal', 'taxPayment']
            && isDate(data.date)
            && isCents(data.amountCents)
            && isOptionalText(data.note, 200)
            && isOptionalId(data.deadlineId);
        }

        // Only functions write an automatic transfer.
        function isManual() {
          return getStoredData().get('source', 'manual') == 'manual';
        }

        allow create, update: if isOwnerWrite(recordId, [
          'kind', 'date', 'amountCents', 'note', 'deadlineId'
        ]) && isManual() && isValidSetAside(request.resource.data);
      }

      match /taxPractice/main {
        function isValidTaxPractice(data) {
          return isText(data.name, 80) && data.name != ''
            && isText(data.email, 254) && data.email != ''
            && data.isEnabled is bool
            && isDate(data.enabledDate);
        }

        allow create, update: if isOwnerWrite('main', ['name', 'email', 'isEnabled', 'enabledDate'])
          && isValidTaxPractice(request.resource.data);
      }

      match /taxProfile/main {
        function isValidOpeningYear(figures, additionalKeys) {
          return figures.keys().hasOnly(additionalKeys.concat([
              'revenueCents', 'expenseCents', 'withholdingCents', 'vatCreditCents'
            ]))
            && isOptionalCents(figures.revenueCents)
            && isOptionalCents(figures.expenseCents)
            && isOptionalCents(figures.withholdingCents)
            && isOptionalCents(figures.vatCreditCents);
        }

        function isValidPriorYear(figures) {
          return isValidOpeningYear(figures, [
              'taxCents', 'inpsPaidCents', 'taxAccontiPaidCents', 'inpsAccontiPaidCents',
              'lastQuarterVatCents', 'vatAccontoPaidCents'
            ])
            && isOptionalCents(figures.taxCents)
            && isOptionalCents(figures.inpsPaidCents)
            && isOptionalCents(figures.taxAccontiPaidCents)
            && isOptionalCents(figures.inpsAccontiPaidCents)
            && isOptionalCents(figures.lastQuarterVatCents)
            && isOptionalCents(figures.vatAccontoPaidCents);
        }

        function isValidOpeningFigures(figures) {
          return figures.keys().hasOnly(['cutoffDate', 'priorYear', 'currentYear', 'reviewedRowIds'])
            && isDate(figures.cutoffDate)
            && isValidPriorYear(figures.priorYear)
            && isValidOpeningYear(figures.currentYear, ['unpaidVatCents'])
            && isOptionalCents(figures.currentYear.unpaidVatCents)
            && (figures.reviewedRowIds == null || isList(figures.reviewedRowIds, 0, 100));
        }

        function isValidTaxProfile(data) {
          return data.partitaIva.matches('[0-9]{11}')
            && isDate(data.startDate)
            && data.isStartupRateEligible is bool
            && isList(data.yearSettings, 1, 30)
            && (data.openingFigures == null || isValidOpeningFigures(data.openingFigures));
        }

        allow create, update: if isOwnerWrite('main', [
          'partitaIva', 'startDate', 'isStartupRateEligible', 'yearSettings', 'openingFigures'
        ]) && isValidTaxProfile(request.resource.data);
      }

      match /transactions/{recordId} {
        function isValidTransaction(data) {
          return data.type in ['income', 'expense']
            && isDate(data.date)
            && isSignedCents(data.amountCents)
            && isSignedCents(data.vatCents)
            && isSignedCents(data.withholdingCents)
            && data.category in [
              'services', 'goods', 'otherIncome', 'general', 'software', 'workspace', 'phone',
              'travel', 'meals', 'equipment', 'materials', 'professionalFees', 'marketing',
              'training', 'insurance', 'bankFees', 'homeOffice', 'vehicle', 'vehicleHire',
              'vehiclePurchase', 'entertainment', 'nonDeductible'
            ]
            && isText(data.counterparty, 200)
            && isOptionalText(data.note, 1000)
            && isOptionalId(data.attachmentKey)
            && isOptionalId(data.invoiceId)
            && isOptionalDate(data.invoiceDate)
            && data.hasInvoice is bool
            && data.isForeignService is bool
            && isOptionalRate(data.depreciationRate);
        }

        allow create, update: if isOwnerWrite(recordId, [
          'type', 'date', 'amountCents', 'vatCents', 'withholdingCents', 'category', 'counterparty',
          'note', 'attachmentKey', 'invoiceId', 'invoiceDate', 'hasInvoice', 'isForeignService',
          'depreciationRate'
        ]) && isValidTransaction(request.resource.data);
      }

      match /transferSettings/main {
        function isValidTransferSettings(data) {
          return data.savingsIban.matches('[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}')
            && isText(data.accountHolder, 70) && data.accountHolder != ''
            && data.isRuleEnabled is bool;
        }

        allow create, update: if isOwnerWrite('main', [
          'savingsIban', 'accountHolder', 'isRuleEnabled'
        ]) && isValidTransferSettings(request.resource.data);
      }
    }
  }
}
