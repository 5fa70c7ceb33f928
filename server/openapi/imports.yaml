paths:
  /imports/members:
    post:
      operationId: importMembers
      tags: [ imports, raw ]
      summary: Add and update members and their opening balances from a CSV or XLSX file
      description: All or nothing. With problems, a dry run answers 200 and a real run 422 import_has_problems.
      parameters:
        - { name: dryRun, in: query, allowEmptyValue: true, schema: { type: boolean }, description: 'When true or without a value, nothing is written.' }
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ImportReport' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /imports/shifts:
    post:
      operationId: importShifts
      tags: [ imports, raw ]
      summary: Add shifts from a CSV or XLSX file
      description: All or nothing. With problems, a dry run answers 200 and a real run 422 import_has_problems.
      parameters:
        - { name: dryRun, in: query, allowEmptyValue: true, schema: { type: boolean }, description: 'When true or without a value, nothing is written.' }
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ImportReport' } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /imports/template:
    get:
      operationId: downloadImportTemplate
      tags: [ imports, raw ]
      summary: Download an example file with the standard columns
      parameters:
        - { name: kind, in: query, required: true, schema: { $ref: '#/components/schemas/ImportKind' } }
        - { name: format, in: query, schema: { $ref: '#/components/schemas/TableFormat' } }
      responses:
        '200':
          description: OK
          content:
            text/csv: { schema: { type: string, format: binary } }
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /exports/members:
    get:
      operationId: exportMembers
      tags: [ imports, raw ]
      summary: Download the active members and their balances in the import's columns
      parameters:
        - { name: format, in: query, schema: { $ref: '#/components/schemas/TableFormat' } }
      responses:
        '200':
          description: OK
          content:
            text/csv: { schema: { type: string, format: binary } }
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /exports/shifts:
    get:
      operationId: exportShifts
      tags: [ imports, raw ]
      summary: Download the published and open shifts that start in a range, in the import's columns
      description: The range has at most 366 days and 50,000 shifts.
      parameters:
        - { $ref: '#/components/parameters/From' }
        - { $ref: '#/components/parameters/To' }
        - { name: unitId, in: query, schema: { type: string, format: uuid } }
        - { name: format, in: query, schema: { $ref: '#/components/schemas/TableFormat' } }
      responses:
        '200':
          description: OK
          content:
            text/csv: { schema: { type: string, format: binary } }
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/ErrorResponse' }
components:
  schemas:
    TableFormat:
      type: string
      description: csv when absent.
      enum: [ csv, xlsx ]
    ImportKind:
      type: string
      enum: [ members, shifts ]
    ImportDateOrder:
      type: string
      enum: [ month_first, day_first ]
    ImportAction:
      type: string
      enum: [ add, update, skip ]
    ImportField:
      type: string
      description: What a column is read as. employee is an email, an employee number or a name.
      enum:
        - ignored
        - name
        - first_name
        - last_name
        - email
        - employee_number
        - role
        - units
        - positions
        - hire_date
        - phone
        - balance
        - date
        - start
        - end
        - end_date
        - unit
        - position
        - employee
        - notes
    ImportUpload:
      type: object
      required: [ file ]
      properties:
        file: { type: string, format: binary, description: 'At most 10 MB and 50,000 rows; a workbook unpacks to at most 64 MB.' }
        fileName: { type: string, maxLength: 1000, description: Replaces the file part's name in the audit log. It is cut to 100 characters. }
        sheetName: { type: string, maxLength: 100, description: 'When absent, the visible sheet with the most known column titles.' }
        columns: { type: string, maxLength: 40000, description: A JSON array of ImportColumnOverride. }
        dateOrder:
          allOf: [ { $ref: '#/components/schemas/ImportDateOrder' } ]
          description: Applies when no date of the file settles the order.
        sendInvitations: { type: boolean, description: Mails the organization code to the members that are added. }
        saveAsDrafts: { type: boolean, description: Adds the shifts as drafts. }
    ImportColumnOverride:
      type: object
      required: [ index, field ]
      properties:
        index: { type: integer, minimum: 0, maximum: 255 }
        field: { $ref: '#/components/schemas/ImportField' }
        ptoTypeId: { type: string, format: uuid, description: 'For balance. When absent, the title names the PTO type.' }
    ImportColumn:
      type: object
      required: [ index, title, example, field ]
      properties:
        index: { type: integer }
        title: { type: string }
        example: { type: string, description: The first value of the column. }
        field: { $ref: '#/components/schemas/ImportField' }
        ptoTypeId: { type: string, format: uuid, description: Absent for a balance whose PTO type is new. }
        ptoTypeName: { type: string }
    ImportProblem:
      type: object
      required: [ code, reason, params, value ]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet shows it. Absent for a problem of a whole column or file. }
        columnIndex: { type: integer }
        columnTitle: { type: string }
        value: { type: string, description: The first 100 characters of the cell. }
        code: { type: string }
        reason: { type: string }
        params: { type: object, additionalProperties: true }
    ImportDateQuestion:
      type: object
      description: A date of a file that does not settle its date order, with both readings.
      required: [ value, monthFirstDate, dayFirstDate ]
      properties:
        value: { type: string }
        monthFirstDate: { $ref: '#/components/schemas/Date' }
        dayFirstDate: { $ref: '#/components/schemas/Date' }
    ImportBalance:
      type: object
      required: [ ptoTypeName, unit, amount ]
      properties:
        ptoTypeName: { type: string }
        unit: { $ref: '#/components/schemas/PtoUnit' }
        amount: { type: number, format: double }
    ImportMember:
      type: object
      required: [ displayName, email, role, unitNames, positionNames, balances ]
      properties:
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        employeeNumber: { type: string }
        phone: { type: string }
        hireDate: { $ref: '#/components/schemas/Date' }
        unitNames: { type: array, items: { type: string } }
        positionNames: { type: array, items: { type: string } }
        balances: { type: array, items: { $ref: '#/components/schemas/ImportBalance' }, description: The balances that the row sets. }
    ImportShift:
      type: object
      required: [ start, end, unitName, positionName, notes ]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        unitName: { type: string }
        positionName: { type: string }
        assigneeName: { type: string }
        notes: { type: string }
    ImportRow:
      type: object
      description: A member or a shift as it is after the import.
      required: [ rowNumber, action, changedFields ]
      properties:
        rowNumber: { type: integer }
        action: { $ref: '#/components/schemas/ImportAction' }
        changedFields: { type: array, items: { $ref: '#/components/schemas/ImportField' }, description: Empty unless action is update. }
        member: { $ref: '#/components/schemas/ImportMember' }
        shift: { $ref: '#/components/schemas/ImportShift' }
    ImportReport:
      type: object
      required:
        - sheetName
        - sheetNames
        - hasGuessedEncoding
        - columns
        - availableFields
        - addCount
        - updateCount
        - skipCount
        - keptBalanceCount
        - invitationCount
        - sampleRows
        - newUnitNames
        - newPositionNames
        - newPtoTypeNames
        - problemCount
        - problems
      properties:
        sheetName: { type: string, description: Empty for CSV. }
        sheetNames: { type: array, items: { type: string }, description: The visible sheets that hold a table. }
        hasGuessedEncoding: { type: boolean, description: 'The CSV file is neither ASCII nor Unicode, so its accented letters can be wrong.' }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        availableFields: { type: array, items: { $ref: '#/components/schemas/ImportField' } }
        dateQuestion: { $ref: '#/components/schemas/ImportDateQuestion' }
        addCount: { type: integer, description: A row with a problem is in none of the three counts. }
        updateCount: { type: integer }
        skipCount: { type: integer }
        keptBalanceCount: { type: integer, description: Balances that differ from the file and stay because they have entries other than imports. }
        invitationCount: { type: integer }
        sampleRows: { type: array, items: { $ref: '#/components/schemas/ImportRow' }, description: The first 20 rows of each action. }
        newUnitNames: { type: array, items: { type: string } }
        newPositionNames: { type: array, items: { type: string } }
        newPtoTypeNames: { type: array, items: { type: string } }
        problemCount: { type: integer }
        problems: { type: array, items: { $ref: '#/components/schemas/ImportProblem' }, description: 'At most 200, in row order.' }
