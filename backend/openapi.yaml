openapi: 3.0.3
info:
  title: Mendway API
  version: 1.0.0
paths:
  /assessments:
    get:
      operationId: listAssessments
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
      tags:
      - assessments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssessmentPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: submitAssessment
      tags:
      - assessments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAssessmentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssessmentResult'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssessmentResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/invite:
    post:
      operationId: redeemInvite
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Wrong codes count against this id.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteRedemptionRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/invite/check:
    post:
      operationId: checkInvite
      parameters:
      - in: header
        name: X-Device-Id
        schema:
          type: string
        description: Wrong codes count against this id.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCheckRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: signInWithPassword
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/logout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password:
    post:
      operationId: setPassword
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPasswordRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password/code:
    post:
      operationId: requestPasswordCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/pin:
    post:
      operationId: signInWithPin
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PinSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /clinic:
    patch:
      operationId: updateClinic
      tags:
      - clinic
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClinicUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Clinic'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /exercises:
    get:
      operationId: listExercises
      tags:
      - exercises
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExercisePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /headset-jobs:
    post:
      operationId: createHeadsetJob
      tags:
      - headset-jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewJobRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HeadsetJob'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HeadsetJob'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /headset-jobs/{job_id}:
    get:
      operationId: getHeadsetJob
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - headset-jobs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HeadsetJob'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateHeadsetJob
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - headset-jobs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedJobTransitionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HeadsetJob'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /headset-jobs/{job_id}/acknowledge:
    post:
      operationId: acknowledgeHeadsetResult
      description: Removes a result that becomes no session from the pending jobs.
        Saving a session does so too.
      parameters:
      - in: path
        name: job_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - headset-jobs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HeadsetJob'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /headset-jobs/next:
    get:
      operationId: startNextHeadsetJob
      tags:
      - headset-jobs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnonymousJob'
          description: ''
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /headset-jobs/pending:
    get:
      operationId: listPendingHeadsetJobs
      description: Lists the jobs that the caller sent and that are open or have an
        unrated result.
      parameters:
      - in: query
        name: exerciseId
        schema:
          enum:
          - target-tapping
          - path-tracing
          - reach-and-drag
          - table-slides
          - mirror-therapy
          - seated-marching
          - knee-extension
          - sit-to-stand
          - visual-scanning
          - go-no-go
          - memory-cards
          - sequence-recall
          - read-aloud
          - picture-naming
          - word-picture-matching
          type: string
          x-spec-enum-id: caa8a8346b7b3ed3
          minLength: 1
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
      tags:
      - headset-jobs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HeadsetJobPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /headsets:
    get:
      operationId: listHeadsets
      description: Lists headsets by label, with revoked ones last.
      parameters:
      - in: query
        name: availableTo
        schema:
          type: string
          format: uuid
        description: Only headsets that this patient may use.
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      tags:
      - headsets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HeadsetPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createHeadset
      tags:
      - headsets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HeadsetLabelRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Headset'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /headsets/{headset_id}:
    get:
      operationId: getHeadset
      parameters:
      - in: path
        name: headset_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - headsets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Headset'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: renameHeadset
      parameters:
      - in: path
        name: headset_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - headsets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedHeadsetLabelRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Headset'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /headsets/{headset_id}/lend:
    post:
      operationId: lendHeadset
      parameters:
      - in: path
        name: headset_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - headsets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoanRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Headset'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /headsets/{headset_id}/pairing-code:
    post:
      operationId: renewPairingCode
      parameters:
      - in: path
        name: headset_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - headsets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Headset'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /headsets/{headset_id}/return:
    post:
      operationId: returnHeadset
      parameters:
      - in: path
        name: headset_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - headsets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Headset'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /headsets/{headset_id}/revoke:
    post:
      operationId: revokeHeadset
      parameters:
      - in: path
        name: headset_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - headsets
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Headset'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /headsets/pair:
    post:
      operationId: pairHeadset
      tags:
      - headsets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairingCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pairing'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          description: No response body
        '503':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/deletion-request:
    post:
      operationId: requestDeletion
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientProfile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: withdrawDeletionRequest
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientProfile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/therapy:
    get:
      operationId: getTherapyRecord
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TherapyRecord'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /media/{video_path}:
    get:
      operationId: getVideo
      description: Return an exercise's video. Supports Range, If-Range and If-None-Match.
      parameters:
      - in: path
        name: video_path
        schema:
          type: string
        required: true
      tags:
      - media
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            video/mp4:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            video/mp4:
              schema:
                type: string
                format: binary
          description: ''
        '304':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pain-alerts:
    get:
      operationId: listPainAlerts
      parameters:
      - in: query
        name: isOpen
        schema:
          type: boolean
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
      tags:
      - pain-alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PainAlertPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: recordPain
      tags:
      - pain-alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPainAlertRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PainAlert'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PainAlert'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pain-alerts/{alert_id}/acknowledge:
    post:
      operationId: acknowledgePainAlert
      parameters:
      - in: path
        name: alert_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pain-alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcknowledgementRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PainAlert'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients:
    get:
      operationId: listPatients
      parameters:
      - in: query
        name: id
        schema:
          type: string
          format: uuid
      - in: query
        name: needsAttention
        schema:
          type: boolean
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      - in: query
        name: status
        schema:
          enum:
          - invited
          - active
          - archived
          type: string
          x-spec-enum-id: e69148b2410e0f0e
          minLength: 1
      - in: query
        name: therapistId
        schema:
          type: string
          format: uuid
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createPatient
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPatientRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patient_id}:
    get:
      operationId: getPatient
      parameters:
      - in: path
        name: patient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updatePatient
      parameters:
      - in: path
        name: patient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPatientUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deletePatient
      parameters:
      - in: path
        name: patient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patient_id}/archive:
    post:
      operationId: archivePatient
      parameters:
      - in: path
        name: patient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patient_id}/engine-runs:
    post:
      operationId: runEngine
      parameters:
      - in: path
        name: patient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EngineRun'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patient_id}/invite:
    post:
      operationId: regenerateInvite
      parameters:
      - in: path
        name: patient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewInviteRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patient_id}/report.pdf:
    get:
      operationId: getProgressReport
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Included. Defaults to today.
      - in: path
        name: patient_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: Defaults to the start of the record.
      - in: query
        name: utcOffsetMinutes
        schema:
          type: integer
          maximum: 840
          minimum: -840
          default: 0
        description: The reader's offset, which decides the date of an assessment.
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patient_id}/restore:
    post:
      operationId: restorePatient
      parameters:
      - in: path
        name: patient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{patient_id}/sessions.csv:
    get:
      operationId: exportSessions
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Included. Defaults to today.
      - in: path
        name: patient_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        description: Defaults to the start of the record.
      - in: query
        name: utcOffsetMinutes
        schema:
          type: integer
          maximum: 840
          minimum: -840
          default: 0
        description: The reader's offset, which decides the date of an assessment.
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/counts:
    get:
      operationId: countPatients
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientCounts'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/ids:
    get:
      operationId: listPatientIds
      tags:
      - patients
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientIds'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans:
    get:
      operationId: listPlans
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - active
          - superseded
          type: string
          x-spec-enum-id: cbf2ed55e56ff5f4
          minLength: 1
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: publishPlan
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPlanRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recommendations:
    get:
      operationId: listRecommendations
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
      - in: query
        name: state
        schema:
          enum:
          - pending
          - accepted
          - rejected
          - expired
          type: string
          x-spec-enum-id: 9fe2257fe06aa336
          minLength: 1
      tags:
      - recommendations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecommendationPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recommendations/{recommendation_id}/accept:
    post:
      operationId: acceptRecommendation
      parameters:
      - in: path
        name: recommendation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recommendations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recommendations/{recommendation_id}/reject:
    post:
      operationId: rejectRecommendation
      parameters:
      - in: path
        name: recommendation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recommendations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recommendation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recommendations/accept:
    post:
      operationId: acceptRecommendations
      tags:
      - recommendations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcceptanceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions:
    get:
      operationId: listSessions
      parameters:
      - in: query
        name: exerciseId
        schema:
          enum:
          - target-tapping
          - path-tracing
          - reach-and-drag
          - table-slides
          - mirror-therapy
          - seated-marching
          - knee-extension
          - sit-to-stand
          - visual-scanning
          - go-no-go
          - memory-cards
          - sequence-recall
          - read-aloud
          - picture-naming
          - word-picture-matching
          type: string
          x-spec-enum-id: caa8a8346b7b3ed3
          minLength: 1
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      - in: query
        name: patientId
        schema:
          type: string
          format: uuid
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: recordSession
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSessionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{session_id}:
    get:
      operationId: getSession
      parameters:
      - in: path
        name: session_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /therapists:
    get:
      operationId: listTherapists
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 100000
          minimum: 1
          default: 1
      tags:
      - therapists
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TherapistPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: inviteTherapist
      tags:
      - therapists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTherapistRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Therapist'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /therapists/{therapist_id}:
    patch:
      operationId: updateTherapist
      parameters:
      - in: path
        name: therapist_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - therapists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTherapistUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Therapist'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /therapists/{therapist_id}/deactivate:
    post:
      operationId: deactivateTherapist
      parameters:
      - in: path
        name: therapist_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - therapists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeactivationRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Therapist'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /therapists/{therapist_id}/reactivate:
    post:
      operationId: reactivateTherapist
      parameters:
      - in: path
        name: therapist_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - therapists
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Therapist'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /therapists/{therapist_id}/setup-code:
    post:
      operationId: resendSetupCode
      parameters:
      - in: path
        name: therapist_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - therapists
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AcceptanceRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 15
          minItems: 1
      required:
      - ids
    AcknowledgementRequest:
      type: object
      properties:
        note:
          type: string
          default: ''
          maxLength: 500
    AnonymousJob:
      type: object
      description: 'A job as its headset sees it: nothing identifies the patient.'
      properties:
        id:
          type: string
          format: uuid
        headsetId:
          type: string
          format: uuid
        planItemId:
          type: string
          format: uuid
        state:
          enum:
          - queued
          - running
          - done
          - failed
          - cancelled
          type: string
          x-spec-enum-id: d0f8882160c32251
        symbol:
          enum:
          - sunflower
          - tropical-fish
          - balloon
          - tangerine
          - butterfly
          - maple-leaf
          - key
          - teapot
          type: string
          x-spec-enum-id: 764eb9d80c5c08aa
        exerciseId:
          type: string
        level:
          type: integer
        durationSec:
          type: integer
        language:
          enum:
          - en
          - de
          - es
          type: string
          x-spec-enum-id: 523226417d162668
        affectedSide:
          enum:
          - left
          - right
          - both
          type: string
          x-spec-enum-id: 80e0e21c60c13e05
        neglectSide:
          enum:
          - left
          - right
          - null
          type: string
          x-spec-enum-id: 72912ca493034de1
          nullable: true
        createdAt:
          type: string
          format: date-time
        result:
          allOf:
          - $ref: '#/components/schemas/JobResult'
          nullable: true
        failureCode:
          enum:
          - declined
          - headset_error
          - headset_revoked
          - timeout
          - null
          type: string
          x-spec-enum-id: 8bf172afbb7431c3
          nullable: true
      required:
      - affectedSide
      - createdAt
      - durationSec
      - exerciseId
      - failureCode
      - headsetId
      - id
      - language
      - level
      - neglectSide
      - planItemId
      - result
      - state
      - symbol
    Assessment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        therapistId:
          type: string
          format: uuid
        therapistName:
          type: string
        scores:
          type: object
          additionalProperties:
            type: integer
        notes:
          type: object
          additionalProperties:
            type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - notes
      - patientId
      - scores
      - therapistId
      - therapistName
    AssessmentPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Assessment'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    AssessmentResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        therapistId:
          type: string
          format: uuid
        therapistName:
          type: string
        scores:
          type: object
          additionalProperties:
            type: integer
        notes:
          type: object
          additionalProperties:
            type: string
        createdAt:
          type: string
          format: date-time
        recommendations:
          type: array
          items:
            $ref: '#/components/schemas/Recommendation'
      required:
      - createdAt
      - id
      - notes
      - patientId
      - recommendations
      - scores
      - therapistId
      - therapistName
    Clinic:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        country:
          type: string
        phoneNumber:
          type: string
        emergencyNumber:
          type: string
      required:
      - country
      - emergencyNumber
      - id
      - name
      - phoneNumber
    Credentials:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - accessToken
      - refreshToken
      - user
    DeactivationRequest:
      type: object
      properties:
        successorId:
          type: string
          format: uuid
          description: The active therapist who takes over the patients.
      required:
      - successorId
    EngineRun:
      type: object
      properties:
        recommendations:
          type: array
          items:
            $ref: '#/components/schemas/Recommendation'
      required:
      - recommendations
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        retryAfter:
          type: integer
          description: Seconds until a lockout ends.
      required:
      - code
      - detail
    Evidence:
      type: object
      properties:
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/EvidenceSession'
        painReports:
          type: array
          items:
            $ref: '#/components/schemas/EvidencePainReport'
        domainScore:
          type: integer
          nullable: true
      required:
      - domainScore
      - painReports
      - sessions
    EvidencePainReport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        localDate:
          type: string
          format: date
        pain:
          type: integer
      required:
      - id
      - localDate
      - pain
    EvidenceSession:
      type: object
      properties:
        id:
          type: string
          format: uuid
        localDate:
          type: string
          format: date
        level:
          type: integer
        durationSec:
          type: integer
        score:
          type: number
          format: double
          nullable: true
        effort:
          type: integer
        pain:
          type: integer
      required:
      - durationSec
      - effort
      - id
      - level
      - localDate
      - pain
      - score
    Exercise:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        discipline:
          enum:
          - motor
          - cognitive
          - speech
          type: string
          x-spec-enum-id: 845359e24012331e
        domain:
          enum:
          - upperLimb
          - lowerLimb
          - fineMotor
          - attention
          - memory
          - speech
          type: string
          x-spec-enum-id: 1e1e00704d5826c1
        videoPath:
          type: string
        leftVideoPath:
          type: string
          description: Replaces videoPath for a left affected side.
        devices:
          type: array
          items:
            enum:
            - tablet
            - headset
            type: string
            x-spec-enum-id: c2d85a6fb4cb273a
        metrics:
          type: array
          items:
            type: string
        minLevel:
          type: integer
        maxLevel:
          type: integer
        targetScore:
          type: integer
        bodySide:
          enum:
          - affected
          - both
          - none
          type: string
          x-spec-enum-id: 53b83dfcd22f25a9
        precautions:
          type: array
          items:
            type: string
          description: Keys that the app words.
        isSelfScored:
          type: boolean
        isStanding:
          type: boolean
      required:
      - bodySide
      - devices
      - discipline
      - domain
      - id
      - isSelfScored
      - isStanding
      - leftVideoPath
      - maxLevel
      - metrics
      - minLevel
      - precautions
      - targetScore
      - title
      - videoPath
    ExercisePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Exercise'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Headset:
      type: object
      description: A headset. Only therapists receive `lentToName`, and only admins
        the pairing fields.
      properties:
        id:
          type: string
          format: uuid
        clinicId:
          type: string
          format: uuid
        label:
          type: string
        status:
          enum:
          - pairing
          - paired
          - revoked
          type: string
          x-spec-enum-id: 5a66a16b81d2cca2
        lastSeen:
          type: string
          format: date-time
          nullable: true
        isOnline:
          type: boolean
        isBusy:
          type: boolean
        lentToId:
          type: string
          format: uuid
          nullable: true
        lentToName:
          type: string
          nullable: true
        pairingCode:
          type: string
          nullable: true
        pairingExpiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - clinicId
      - id
      - isBusy
      - isOnline
      - label
      - lastSeen
      - lentToId
      - status
    HeadsetJob:
      type: object
      description: A job. Only users receive the optional fields.
      properties:
        id:
          type: string
          format: uuid
        headsetId:
          type: string
          format: uuid
        planItemId:
          type: string
          format: uuid
        state:
          enum:
          - queued
          - running
          - done
          - failed
          - cancelled
          type: string
          x-spec-enum-id: d0f8882160c32251
        symbol:
          enum:
          - sunflower
          - tropical-fish
          - balloon
          - tangerine
          - butterfly
          - maple-leaf
          - key
          - teapot
          type: string
          x-spec-enum-id: 764eb9d80c5c08aa
        exerciseId:
          type: string
        level:
          type: integer
        durationSec:
          type: integer
        language:
          enum:
          - en
          - de
          - es
          type: string
          x-spec-enum-id: 523226417d162668
        affectedSide:
          enum:
          - left
          - right
          - both
          type: string
          x-spec-enum-id: 80e0e21c60c13e05
        neglectSide:
          enum:
          - left
          - right
          - null
          type: string
          x-spec-enum-id: 72912ca493034de1
          nullable: true
        createdAt:
          type: string
          format: date-time
        result:
          allOf:
          - $ref: '#/components/schemas/JobResult'
          nullable: true
        failureCode:
          enum:
          - declined
          - headset_error
          - headset_revoked
          - timeout
          - null
          type: string
          x-spec-enum-id: 8bf172afbb7431c3
          nullable: true
        patientId:
          type: string
          format: uuid
        headsetLabel:
          type: string
        startedAt:
          type: string
          format: date-time
          nullable: true
        ageSec:
          type: integer
          description: Seconds since createdAt, by the server's clock.
      required:
      - affectedSide
      - createdAt
      - durationSec
      - exerciseId
      - failureCode
      - headsetId
      - id
      - language
      - level
      - neglectSide
      - planItemId
      - result
      - state
      - symbol
    HeadsetJobPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HeadsetJob'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    HeadsetLabelRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - label
    HeadsetPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Headset'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    InviteCheckRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
        deviceSecret:
          type: string
          minLength: 16
          maxLength: 256
      required:
      - code
    InviteRedemptionRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
        deviceSecret:
          type: string
          minLength: 16
          maxLength: 256
        pin:
          type: string
          minLength: 1
          pattern: ^[0-9]{4,6}$
      required:
      - code
      - pin
    JobResult:
      type: object
      properties:
        durationSec:
          type: integer
          maximum: 86400
          minimum: 0
        metrics:
          type: object
          additionalProperties:
            type: number
            format: double
            maximum: 1000000000.0
            minimum: -1000000000.0
        isPainful:
          type: boolean
          default: false
      required:
      - durationSec
      - metrics
    JobResultRequest:
      type: object
      properties:
        durationSec:
          type: integer
          maximum: 86400
          minimum: 0
        metrics:
          type: object
          additionalProperties:
            type: number
            format: double
            maximum: 1000000000.0
            minimum: -1000000000.0
        isPainful:
          type: boolean
          default: false
      required:
      - durationSec
      - metrics
    LoanRequest:
      type: object
      properties:
        patientId:
          type: string
          format: uuid
      required:
      - patientId
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
    NewAssessmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        scores:
          type: object
          additionalProperties:
            type: integer
            maximum: 10
            minimum: 0
          description: Keyed by domain. Omit a domain that was not assessed.
        notes:
          type: object
          additionalProperties:
            type: string
            maxLength: 1000
      required:
      - patientId
      - scores
    NewInviteRequest:
      type: object
      properties:
        revokeDevices:
          type: boolean
          default: false
    NewJobRequest:
      type: object
      description: '`durationSec` and `level` default to the plan item''s. Only a
        therapist may vary `level`.'
      properties:
        id:
          type: string
          format: uuid
        headsetId:
          type: string
          format: uuid
        planItemId:
          type: string
          format: uuid
        durationSec:
          type: integer
          maximum: 3600
          minimum: 30
        level:
          type: integer
          maximum: 10
          minimum: 1
      required:
      - headsetId
      - planItemId
    NewPainAlertRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        planItemId:
          type: string
          format: uuid
        pain:
          type: integer
          maximum: 10
          minimum: 7
        localDate:
          type: string
          format: date
      required:
      - id
      - pain
      - planItemId
    NewPasswordRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 40
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - code
      - email
      - password
    NewPatientRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 120
        birthYear:
          type: integer
          minimum: 1900
        strokeDate:
          type: string
          format: date
        affectedSide:
          enum:
          - left
          - right
          - both
          type: string
          x-spec-enum-id: 80e0e21c60c13e05
        disciplines:
          type: array
          items:
            enum:
            - motor
            - cognitive
            - speech
            type: string
            x-spec-enum-id: 845359e24012331e
          maxItems: 3
          minItems: 1
        language:
          enum:
          - en
          - de
          - es
          type: string
          x-spec-enum-id: 523226417d162668
        goal:
          type: string
          maxLength: 500
        medicalRecordNumber:
          type: string
          maxLength: 40
        precautions:
          type: string
          maxLength: 500
        neglectSide:
          enum:
          - left
          - right
          - null
          type: string
          x-spec-enum-id: 72912ca493034de1
          nullable: true
        aphasiaSupport:
          type: boolean
        therapistId:
          type: string
          format: uuid
        id:
          type: string
          format: uuid
      required:
      - affectedSide
      - birthYear
      - disciplines
      - displayName
      - language
      - strokeDate
    NewPlanItemRequest:
      type: object
      properties:
        exerciseId:
          enum:
          - target-tapping
          - path-tracing
          - reach-and-drag
          - table-slides
          - mirror-therapy
          - seated-marching
          - knee-extension
          - sit-to-stand
          - visual-scanning
          - go-no-go
          - memory-cards
          - sequence-recall
          - read-aloud
          - picture-naming
          - word-picture-matching
          type: string
          x-spec-enum-id: caa8a8346b7b3ed3
        sessionsPerWeek:
          type: integer
          maximum: 14
          minimum: 1
        minutes:
          type: integer
          maximum: 60
          minimum: 5
        level:
          type: integer
          maximum: 10
          minimum: 1
        device:
          enum:
          - tablet
          - headset
          - either
          type: string
          x-spec-enum-id: fa61f5a1c3ddce99
        patientInstructions:
          type: string
          maxLength: 300
        requiresAssistance:
          type: boolean
          description: Defaults to true for a standing exercise.
      required:
      - device
      - exerciseId
      - level
      - minutes
      - sessionsPerWeek
    NewPlanRequest:
      type: object
      properties:
        patientId:
          type: string
          format: uuid
        baseVersion:
          type: integer
          minimum: 0
          description: The active version, or 0 for none.
        items:
          type: array
          items:
            $ref: '#/components/schemas/NewPlanItemRequest'
          maxItems: 15
      required:
      - baseVersion
      - items
      - patientId
    NewSessionRequest:
      type: object
      description: The patient follows from `planItemId`, and `supervised` from the
        caller's role.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        planItemId:
          type: string
          format: uuid
        device:
          enum:
          - tablet
          - headset
          type: string
          x-spec-enum-id: c2d85a6fb4cb273a
        headsetId:
          type: string
          format: uuid
          nullable: true
        startedAt:
          type: string
          format: date-time
        localDate:
          type: string
          format: date
        durationSec:
          type: integer
          maximum: 86400
          minimum: 30
        level:
          type: integer
          maximum: 10
          minimum: 1
        metrics:
          type: object
          additionalProperties:
            type: number
            format: double
            maximum: 1000000000.0
            minimum: -1000000000.0
        effort:
          type: integer
          maximum: 5
          minimum: 1
        pain:
          type: integer
          maximum: 10
          minimum: 0
        mood:
          type: integer
          maximum: 5
          minimum: 1
          nullable: true
        therapistNote:
          type: string
          maxLength: 1000
      required:
      - device
      - durationSec
      - effort
      - id
      - metrics
      - pain
      - planItemId
      - startedAt
    NewTherapistRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 120
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          enum:
          - en
          - de
          - es
          type: string
          x-spec-enum-id: 523226417d162668
          default: en
        isAdmin:
          type: boolean
          default: false
      required:
      - displayName
      - email
    OwnPainAlert:
      type: object
      description: A pain alert as its patient sees it.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        planItemId:
          type: string
          format: uuid
        exerciseId:
          type: string
        pain:
          type: integer
        localDate:
          type: string
          format: date
        acknowledgedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - acknowledgedAt
      - exerciseId
      - id
      - localDate
      - pain
      - patientId
      - planItemId
    OwnSession:
      type: object
      description: A session as its patient sees it.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        planItemId:
          type: string
          format: uuid
        exerciseId:
          type: string
        level:
          type: integer
        device:
          enum:
          - tablet
          - headset
          type: string
          x-spec-enum-id: c2d85a6fb4cb273a
        headsetId:
          type: string
          format: uuid
          nullable: true
        supervised:
          type: boolean
        supervisedBy:
          type: string
          format: uuid
          nullable: true
        startedAt:
          type: string
          format: date-time
        localDate:
          type: string
          format: date
        durationSec:
          type: integer
        metrics:
          type: object
          additionalProperties:
            type: number
            format: double
        effort:
          type: integer
        pain:
          type: integer
        mood:
          type: integer
          nullable: true
      required:
      - device
      - durationSec
      - effort
      - exerciseId
      - headsetId
      - id
      - level
      - localDate
      - metrics
      - mood
      - pain
      - patientId
      - planItemId
      - startedAt
      - supervised
      - supervisedBy
    PainAlert:
      type: object
      description: A pain alert. Only therapists receive `note` and `acknowledgedByName`.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        planItemId:
          type: string
          format: uuid
        exerciseId:
          type: string
        pain:
          type: integer
        localDate:
          type: string
          format: date
        acknowledgedAt:
          type: string
          format: date-time
          nullable: true
        note:
          type: string
        acknowledgedByName:
          type: string
      required:
      - acknowledgedAt
      - exerciseId
      - id
      - localDate
      - pain
      - patientId
      - planItemId
    PainAlertPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PainAlert'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Pairing:
      type: object
      properties:
        headsetToken:
          type: string
        label:
          type: string
        clinicName:
          type: string
      required:
      - clinicName
      - headsetToken
      - label
    PairingCodeRequest:
      type: object
      properties:
        pairingCode:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - pairingCode
    PasswordCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedClinicUpdateRequest:
      type: object
      properties:
        phoneNumber:
          oneOf:
          - type: string
            maxLength: 30
            pattern: ^\+?[ (]*([0-9][ ()./-]*){2,}$
          - type: string
            maxLength: 0
        emergencyNumber:
          type: string
          minLength: 1
          maxLength: 30
          pattern: ^\+?[ (]*([0-9][ ()./-]*){2,}$
    PatchedHeadsetLabelRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
    PatchedJobTransitionRequest:
      type: object
      description: A user sends `cancelled`. A headset sends `running` as its heartbeat,
        `done` or `failed`.
      properties:
        state:
          enum:
          - running
          - done
          - failed
          - cancelled
          type: string
          x-spec-enum-id: 3343e5d8fe3c2bf3
        result:
          $ref: '#/components/schemas/JobResultRequest'
        failureCode:
          enum:
          - declined
          - headset_error
          type: string
          x-spec-enum-id: 132a56859b7dae97
          default: headset_error
        expectedState:
          enum:
          - queued
          - running
          type: string
          x-spec-enum-id: 7cf6f26f9f1bd57f
          default: queued
          description: Cancelling a job in any other state gets 409.
    PatchedPatientUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 120
        birthYear:
          type: integer
          minimum: 1900
        strokeDate:
          type: string
          format: date
        affectedSide:
          enum:
          - left
          - right
          - both
          type: string
          x-spec-enum-id: 80e0e21c60c13e05
        disciplines:
          type: array
          items:
            enum:
            - motor
            - cognitive
            - speech
            type: string
            x-spec-enum-id: 845359e24012331e
          maxItems: 3
          minItems: 1
        language:
          enum:
          - en
          - de
          - es
          type: string
          x-spec-enum-id: 523226417d162668
        goal:
          type: string
          maxLength: 500
        medicalRecordNumber:
          type: string
          maxLength: 40
        precautions:
          type: string
          maxLength: 500
        neglectSide:
          enum:
          - left
          - right
          - null
          type: string
          x-spec-enum-id: 72912ca493034de1
          nullable: true
        aphasiaSupport:
          type: boolean
        therapistId:
          type: string
          format: uuid
    PatchedTherapistUpdateRequest:
      type: object
      properties:
        isAdmin:
          type: boolean
    PatchedUserUpdateRequest:
      type: object
      properties:
        language:
          enum:
          - en
          - de
          - es
          type: string
          x-spec-enum-id: 523226417d162668
    Patient:
      type: object
      description: A patient as therapists see them. `recent` figures cover the last
        168 hours.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        language:
          enum:
          - en
          - de
          - es
          type: string
          x-spec-enum-id: 523226417d162668
        therapistName:
          type: string
        status:
          enum:
          - invited
          - active
          - archived
          type: string
          x-spec-enum-id: e69148b2410e0f0e
        affectedSide:
          enum:
          - left
          - right
          - both
          type: string
          x-spec-enum-id: 80e0e21c60c13e05
        neglectSide:
          enum:
          - left
          - right
          - null
          type: string
          x-spec-enum-id: 72912ca493034de1
          nullable: true
        aphasiaSupport:
          type: boolean
        goal:
          type: string
        deletionDueAt:
          type: string
          format: date-time
          nullable: true
        therapistId:
          type: string
          format: uuid
        birthYear:
          type: integer
        strokeDate:
          type: string
          format: date
        disciplines:
          type: array
          items:
            enum:
            - motor
            - cognitive
            - speech
            type: string
            x-spec-enum-id: 845359e24012331e
        medicalRecordNumber:
          type: string
        precautions:
          type: string
        inviteCode:
          type: string
          nullable: true
        inviteExpiresAt:
          type: string
          format: date-time
          nullable: true
        adherencePercent:
          type: integer
          readOnly: true
          nullable: true
        recentDurationSec:
          type: integer
        recentMeanEffort:
          type: number
          format: double
          nullable: true
        lastSessionAt:
          type: string
          format: date-time
          nullable: true
        pendingRecommendationCount:
          type: integer
        openPainAlertCount:
          type: integer
        maxOpenPain:
          type: integer
          nullable: true
        isPlanNew:
          type: boolean
        isInactive:
          type: boolean
        hasLowMood:
          type: boolean
        needsAttention:
          type: boolean
      required:
      - adherencePercent
      - affectedSide
      - aphasiaSupport
      - birthYear
      - deletionDueAt
      - disciplines
      - displayName
      - goal
      - hasLowMood
      - id
      - inviteCode
      - inviteExpiresAt
      - isInactive
      - isPlanNew
      - language
      - lastSessionAt
      - maxOpenPain
      - medicalRecordNumber
      - needsAttention
      - neglectSide
      - openPainAlertCount
      - pendingRecommendationCount
      - precautions
      - recentDurationSec
      - recentMeanEffort
      - status
      - strokeDate
      - therapistId
      - therapistName
    PatientCounts:
      type: object
      properties:
        all:
          type: integer
        attention:
          type: integer
        mine:
          type: integer
        archived:
          type: integer
      required:
      - all
      - archived
      - attention
      - mine
    PatientIds:
      type: object
      description: Every patient of the clinic. A device erases its copy of any other
        patient.
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - ids
    PatientPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Patient'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PatientProfile:
      type: object
      description: What a patient may see of their own record.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        language:
          enum:
          - en
          - de
          - es
          type: string
          x-spec-enum-id: 523226417d162668
        therapistName:
          type: string
        status:
          enum:
          - invited
          - active
          - archived
          type: string
          x-spec-enum-id: e69148b2410e0f0e
        affectedSide:
          enum:
          - left
          - right
          - both
          type: string
          x-spec-enum-id: 80e0e21c60c13e05
        neglectSide:
          enum:
          - left
          - right
          - null
          type: string
          x-spec-enum-id: 72912ca493034de1
          nullable: true
        aphasiaSupport:
          type: boolean
        goal:
          type: string
        deletionDueAt:
          type: string
          format: date-time
          nullable: true
      required:
      - affectedSide
      - aphasiaSupport
      - deletionDueAt
      - displayName
      - goal
      - id
      - language
      - neglectSide
      - status
      - therapistName
    PinSignInRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        deviceSecret:
          type: string
          minLength: 16
          maxLength: 256
        pin:
          type: string
          minLength: 1
          pattern: ^[0-9]{4,6}$
      required:
      - deviceSecret
      - pin
      - userId
    Plan:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        version:
          type: integer
        status:
          enum:
          - active
          - superseded
          type: string
          x-spec-enum-id: cbf2ed55e56ff5f4
        createdBy:
          type: string
          format: uuid
        createdByName:
          type: string
        createdAt:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: '#/components/schemas/PlanItem'
      required:
      - createdAt
      - createdBy
      - createdByName
      - id
      - items
      - patientId
      - status
      - version
    PlanItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        planId:
          type: string
          format: uuid
        exerciseId:
          type: string
        sessionsPerWeek:
          type: integer
        minutes:
          type: integer
        level:
          type: integer
        device:
          enum:
          - tablet
          - headset
          - either
          type: string
          x-spec-enum-id: fa61f5a1c3ddce99
        patientInstructions:
          type: string
        requiresAssistance:
          type: boolean
      required:
      - device
      - exerciseId
      - id
      - level
      - minutes
      - patientInstructions
      - planId
      - requiresAssistance
      - sessionsPerWeek
    PlanPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Recommendation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        planVersion:
          type: integer
        ruleId:
          enum:
          - high_pain
          - high_effort
          - target_reached
          - short_sessions
          - uncovered_domain
          type: string
          x-spec-enum-id: cadd7e7cf7062b16
        kind:
          enum:
          - add
          - remove
          - level
          - dose
          type: string
          x-spec-enum-id: 96fc94bbe96e86f6
        exerciseId:
          type: string
        proposed:
          type: object
          additionalProperties:
            type: integer
        current:
          type: object
          additionalProperties:
            type: integer
        reason:
          type: string
          readOnly: true
        evidence:
          $ref: '#/components/schemas/Evidence'
        cautionPain:
          type: integer
          nullable: true
          description: 'For a raise: the highest pain of the last 7 days, if it is
            5 or more.'
        state:
          enum:
          - pending
          - accepted
          - rejected
          - expired
          type: string
          x-spec-enum-id: 9fe2257fe06aa336
        decidedBy:
          type: string
          format: uuid
          nullable: true
        rejectReason:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - cautionPain
      - createdAt
      - current
      - decidedBy
      - evidence
      - exerciseId
      - id
      - kind
      - patientId
      - planVersion
      - proposed
      - reason
      - rejectReason
      - ruleId
      - state
    RecommendationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Recommendation'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    RefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 2048
      required:
      - refreshToken
    RejectionRequest:
      type: object
      properties:
        rejectReason:
          type: string
          default: ''
          maxLength: 500
    Session:
      type: object
      description: A session. Only therapists receive `therapistNote`.
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        planItemId:
          type: string
          format: uuid
        exerciseId:
          type: string
        level:
          type: integer
        device:
          enum:
          - tablet
          - headset
          type: string
          x-spec-enum-id: c2d85a6fb4cb273a
        headsetId:
          type: string
          format: uuid
          nullable: true
        supervised:
          type: boolean
        supervisedBy:
          type: string
          format: uuid
          nullable: true
        startedAt:
          type: string
          format: date-time
        localDate:
          type: string
          format: date
        durationSec:
          type: integer
        metrics:
          type: object
          additionalProperties:
            type: number
            format: double
        effort:
          type: integer
        pain:
          type: integer
        mood:
          type: integer
          nullable: true
        therapistNote:
          type: string
      required:
      - device
      - durationSec
      - effort
      - exerciseId
      - headsetId
      - id
      - level
      - localDate
      - metrics
      - mood
      - pain
      - patientId
      - planItemId
      - startedAt
      - supervised
      - supervisedBy
    SessionPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Therapist:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
        isAdmin:
          type: boolean
        isActive:
          type: boolean
        hasPassword:
          type: boolean
          description: False until the therapist has used a set-up code.
        patientCount:
          type: integer
          description: Assigned patients who are not archived.
      required:
      - displayName
      - email
      - hasPassword
      - id
      - isActive
      - isAdmin
      - patientCount
    TherapistPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Therapist'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    TherapyRecord:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/PatientProfile'
        plans:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
          description: Every version, oldest first.
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/OwnSession'
          description: The last 9 weeks, oldest first.
        practiceDates:
          type: array
          items:
            type: string
            format: date
          description: Every date with a session.
        painAlerts:
          type: array
          items:
            $ref: '#/components/schemas/OwnPainAlert'
      required:
      - painAlerts
      - plans
      - practiceDates
      - profile
      - sessions
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authUid:
          type: string
        role:
          enum:
          - therapist
          - patient
          type: string
          x-spec-enum-id: 86189bb306dc29b1
        clinicId:
          type: string
          format: uuid
        clinic:
          $ref: '#/components/schemas/Clinic'
        isAdmin:
          type: boolean
        displayName:
          type: string
        email:
          type: string
        language:
          enum:
          - en
          - de
          - es
          type: string
          x-spec-enum-id: 523226417d162668
        createdAt:
          type: string
          format: date-time
      required:
      - authUid
      - clinic
      - clinicId
      - createdAt
      - displayName
      - email
      - id
      - isAdmin
      - language
      - role
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
