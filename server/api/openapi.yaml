openapi: 3.0.3
info:
  title: Hahlo API
  version: 1.4.0
  description: |
    The contract between the Hahlo app and its server. The Gin handlers and the app's types are
    generated from this file. Every error response has the `Error` schema.
security:
  - bearerAuth: []

paths:
  /health:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Report that the process is running.
      security: []
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Error' }
  /ready:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Report whether PostgreSQL, Redis and the video directory are usable (503 if not).
      security: []
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Error' }

  /auth/device:
    post:
      operationId: createDeviceSession
      tags: [auth]
      summary: Create an anonymous user. Its token does not expire.
      security: []
      requestBody:
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRegistration' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Send a six-digit, single-use code that expires after 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange a code for a session.
      description: |
        With an anonymous bearer token, that user's measurements, used count and subscription move
        to the account.
      security: [{}, { bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [auth]
      summary: Exchange a valid token for one with a full lifetime.
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getUser
      tags: [account]
      summary: Return the user, with the plan and the used count.
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateUser
      tags: [account]
      summary: Change the user's language.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteUser
      tags: [account]
      summary: End the user's tokens and sockets, and remove all of their rows and files.
      responses:
        '204': { description: The user's tokens now get 401 `account_deleted`. }
        default: { $ref: '#/components/responses/Error' }
  /me/subscription:
    put:
      operationId: putSubscription
      tags: [account]
      summary: Verify a store receipt and record its entitlement.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Receipt' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }

  /measurements/{id}:
    parameters: [{ $ref: '#/components/parameters/MeasurementId' }]
    put:
      operationId: putMeasurement
      tags: [measurements]
      summary: Register a recording and its motion track before the upload. Idempotent.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MeasurementInput' }
      responses:
        '200': { $ref: '#/components/responses/MeasurementState' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getMeasurement
      tags: [measurements]
      summary: Return the analysis status and result.
      responses:
        '200': { $ref: '#/components/responses/MeasurementState' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMeasurement
      tags: [measurements]
      summary: Cancel the analysis and remove the result and files.
      responses:
        '204': { description: The measurement is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /measurements/{id}/retry:
    parameters: [{ $ref: '#/components/parameters/MeasurementId' }]
    post:
      operationId: retryMeasurement
      tags: [measurements]
      summary: Restart a failed measurement.
      description: |
        The status becomes `analysing` when the server still has the video, and `queued` when it
        must be uploaded again.
      responses:
        '200': { $ref: '#/components/responses/MeasurementState' }
        default: { $ref: '#/components/responses/Error' }
  /measurements/{id}/acknowledgement:
    parameters: [{ $ref: '#/components/parameters/MeasurementId' }]
    put:
      operationId: acknowledgeMeasurement
      tags: [measurements]
      summary: Confirm that the app has stored the result and panorama.
      responses:
        '204': { description: 'Without Pro, the result, panorama and position are removed.' }
        default: { $ref: '#/components/responses/Error' }
  /measurements/{id}/panorama:
    parameters: [{ $ref: '#/components/parameters/MeasurementId' }]
    get:
      operationId: getPanorama
      tags: [measurements]
      summary: Return the panorama that `StandResult.panorama` describes.
      responses:
        '200': { $ref: '#/components/responses/Jpeg' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putPanorama
      tags: [sync]
      summary: Back up a panorama listed in `SyncResponse.missingPanoramaIds`. Pro only.
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: { type: string, format: binary }
      responses:
        '204': { description: The panorama is stored. }
        default: { $ref: '#/components/responses/Error' }
  /measurements/{id}/thumbnail:
    parameters: [{ $ref: '#/components/parameters/MeasurementId' }]
    get:
      operationId: getThumbnail
      tags: [measurements]
      summary: Return a small square cut from the panorama.
      responses:
        '200': { $ref: '#/components/responses/Jpeg' }
        default: { $ref: '#/components/responses/Error' }
  /measurements/{id}/video:
    parameters: [{ $ref: '#/components/parameters/MeasurementId' }]
    get:
      operationId: getVideo
      tags: [streams]
      summary: Return the backed-up video. Supports range requests.
      responses:
        '200':
          description: The uploaded file.
          content:
            video/mp4:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /recalculations:
    post:
      operationId: recalculateResult
      tags: [measurements]
      summary: Apply a correction to a result. Stores nothing and uses no quota.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecalculationRequest' }
      responses:
        '200':
          description: The corrected result.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StandResult' }
        default: { $ref: '#/components/responses/Error' }

  /videos:
    post:
      operationId: createUpload
      tags: [streams]
      summary: Start a tus 1.0.0 upload of at most 300 MB. Its last byte queues the analysis.
      parameters:
        - { $ref: '#/components/parameters/TusResumable' }
        - {
            name: Upload-Length,
            in: header,
            required: true,
            schema: { type: integer, format: int64 },
          }
        - name: Upload-Metadata
          in: header
          required: true
          description: '`measurementId`, a space, and the ID of a registered measurement in Base64.'
          schema: { type: string }
      responses:
        '201':
          description: The upload exists at `Location`.
          headers:
            Location: { schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Error' }
  /videos/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      - { $ref: '#/components/parameters/TusResumable' }
    head:
      operationId: getUploadOffset
      tags: [streams]
      summary: Return the number of bytes received.
      responses:
        '200': { $ref: '#/components/responses/UploadOffset' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: appendUploadChunk
      tags: [streams]
      summary: Append bytes at `Upload-Offset`.
      parameters:
        - {
            name: Upload-Offset,
            in: header,
            required: true,
            schema: { type: integer, format: int64 },
          }
      requestBody:
        required: true
        content:
          application/offset+octet-stream:
            schema: { type: string, format: binary }
      responses:
        '204': { $ref: '#/components/responses/UploadOffset' }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: streamEvents
      tags: [streams]
      summary: Open a WebSocket that carries the user's `Event` messages.
      description: |
        The client's first message is `{"token": "…"}`. The server answers with a `ready` event, or
        closes with code 4401 and the `errorCode` as the reason. Events can be lost, so clients
        also poll.
      security: []
      responses:
        '101': { description: The socket is open. }
        default: { $ref: '#/components/responses/Error' }

  /sync:
    put:
      operationId: syncRecords
      tags: [sync]
      summary: Send changed records and receive one page of changes after `since`. Pro only.
      description: |
        The later `updatedAt` wins, and future values are clamped to the server's clock. The server
        owns the status and result of a measurement that it has analysed.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SyncRequest' }
      responses:
        '200':
          description: The changes, including the stored version of each record that lost.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SyncResponse' }
        default: { $ref: '#/components/responses/Error' }

  /prices:
    get:
      operationId: getPrices
      tags: [open-data]
      summary: Return Luke's latest stumpage prices.
      parameters:
        - name: region
          in: query
          description: A `PriceRegion` in any letter case. `FI` when absent.
          schema: { type: string, maxLength: 20 }
      responses:
        '200':
          description: The prices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceSet' }
        default: { $ref: '#/components/responses/Error' }
  /compartments:
    get:
      operationId: getCompartments
      tags: [open-data]
      summary: Return a property and its compartments, by `propertyId` or by `lat` and `lon`.
      description: An invalid ID is 400, an unknown one 404, and an outage with no cached copy 502.
      parameters:
        - { name: propertyId, in: query, schema: { type: string, maxLength: 60 } }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lon, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: The property and all of its compartments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CompartmentLookup' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    MeasurementId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    TusResumable: { name: Tus-Resumable, in: header, required: true, schema: { type: string } }

  responses:
    Error:
      description: An error. 429 also has a `Retry-After` header.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Health:
      description: The check passed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Health' }
    Session:
      description: A bearer token and its user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Session' }
    User:
      description: The user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    MeasurementState:
      description: The measurement's state on the server.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/MeasurementState' }
    Jpeg:
      description: The image.
      content:
        image/jpeg:
          schema: { type: string, format: binary }
    UploadOffset:
      description: The number of bytes received.
      headers:
        Upload-Offset: { schema: { type: integer, format: int64 } }

  schemas:
    Error:
      type: object
      required: [errorCode, message]
      properties:
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers. The app translates `errorCode`. }
    ErrorCode:
      type: string
      enum:
        # Requests
        - invalid_request
        - unauthorized
        - account_deleted
        - not_found
        - method_not_allowed
        - conflict
        - request_too_large
        - rate_limited
        - internal_error
        - unavailable
        # Accounts
        - invalid_email
        - invalid_code
        - expired_code
        - too_many_attempts
        - mail_unavailable
        - invalid_receipt
        - pro_required
        - quota_exceeded
        # Uploads
        - video_too_large
        - upload_locked
        - storage_full
        # Unusable recordings
        - video_unreadable
        - video_too_long
        - resolution_unsupported
        - motion_invalid
        - motion_mismatch
        - turn_incomplete
        - too_dark
        - too_blurred
        - no_trees
        # An analysis that failed on every retry
        - analysis_failed
        # Corrections
        - invalid_correction
        # Open data
        - invalid_property_id
        - unseparated_parcel
        - property_not_found
        - provider_unavailable
        - prices_unavailable
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, example: ok }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }

    Locale: { type: string, enum: [fi, en] }
    Plan: { type: string, enum: [free, pro] }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, email, plan, freeUsed, locale, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string, nullable: true, description: Null for an anonymous user. }
        plan: { $ref: '#/components/schemas/Plan' }
        freeUsed: { type: integer }
        locale: { $ref: '#/components/schemas/Locale' }
        createdAt: { type: string, format: date-time }
        subscription: { $ref: '#/components/schemas/Subscription' }
    UserUpdate:
      type: object
      required: [locale]
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
    Subscription:
      type: object
      required: [active, productId, expiresAt]
      properties:
        active: { type: boolean }
        productId: { type: string }
        expiresAt: { type: string, format: date-time, nullable: true }
    Receipt:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 20000 }
    DeviceRegistration:
      type: object
      required: [freeUsed]
      properties:
        freeUsed:
          type: integer
          minimum: 0
          description: The used count of the phone's previous user, which the new user inherits.
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320, description: Case and outer spaces are ignored. }
        locale: { $ref: '#/components/schemas/Locale' }
    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 20, description: Spaces are ignored. }

    MotionTrack:
      type: object
      required: [version, cameraHeightM, samples]
      properties:
        version: { type: integer }
        cameraHeightM: { type: number, format: double }
        samples:
          type: array
          maxItems: 20000
          items: { $ref: '#/components/schemas/MotionSample' }
    MotionSample:
      type: object
      required: [timeS, headingDeg, tiltDeg, rollDeg]
      properties:
        timeS:
          { type: number, format: double, description: Video time. A gap over 0.5 s is a pause. }
        headingDeg: { type: number, format: double, description: Bearing of the camera axis. }
        tiltDeg: { type: number, format: double, description: 0 is screen up and 90 upright. }
        rollDeg: { type: number, format: double, description: Clockwise as the user sees it. }
    MeasurementInput:
      type: object
      required: [pointId, recordedAt, lat, lon, gpsAccuracyM, durationS, coverageDeg, motion]
      properties:
        pointId: { type: string, format: uuid }
        recordedAt: { type: string, format: date-time }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        gpsAccuracyM: { type: number, format: double, minimum: 0, nullable: true }
        durationS: { type: number, format: double, minimum: 0 }
        coverageDeg: { type: integer, minimum: 0, maximum: 360 }
        priceRegion: { $ref: '#/components/schemas/PriceRegion' }
        motion: { $ref: '#/components/schemas/MotionTrack' }
    MeasurementStatus: { type: string, enum: [queued, uploading, analysing, done, failed] }
    AnalysisStep: { type: string, enum: [waiting, stitching, detecting, measuring] }
    MeasurementState:
      type: object
      required: [id, status, counted, retryCount]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/MeasurementStatus' }
        step: { $ref: '#/components/schemas/AnalysisStep' }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        videoRemoteId: { type: string, description: Present while the server has the upload. }
        counted: { type: boolean }
        retryCount: { type: integer, description: Automatic retries of the analysis so far. }
        result: { $ref: '#/components/schemas/StandResult' }
    Upload:
      type: object
      required: [videoRemoteId]
      properties:
        videoRemoteId: { type: string }
    EventType:
      type: string
      description: '`measurement`: its state changed. `sync`: records changed. `user`: the plan or count changed.'
      enum: [ready, measurement, sync, user]
    Event:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/EventType' }
        measurementId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/MeasurementStatus' }
        step: { $ref: '#/components/schemas/AnalysisStep' }

    Species: { type: string, enum: [pine, spruce, birch, other_broadleaf] }
    HeightSource: { type: string, enum: [user, analysis, curve] }
    ResultWarning:
      { type: string, enum: [steep_ground, hidden_bases, blocked_view, motion_blur, few_trees] }
    StandResult:
      type: object
      description: Means are weighted by basal area. Volumes are rounded to 1 m³, value to 10 €.
      required:
        - trunksPerHa
        - meanDiameterCm
        - basalAreaM2Ha
        - meanHeightM
        - heightSource
        - heightScale
        - volumeM3Ha
        - species
        - valueEurHa
        - priceDate
        - modelVersion
        - warnings
        - panorama
        - trees
      properties:
        measurementId: { type: string, format: uuid, description: Absent from `hahlo analyze`. }
        trunksPerHa: { type: integer }
        meanDiameterCm: { type: number, format: double }
        basalAreaM2Ha: { type: number, format: double }
        meanHeightM: { type: number, format: double }
        heightSource: { $ref: '#/components/schemas/HeightSource' }
        heightScale: { type: number, format: double, description: Factor on the height curve. }
        volumeM3Ha: { type: number, format: double }
        species:
          type: array
          description: The species present, largest basal area first.
          maxItems: 4
          items: { $ref: '#/components/schemas/SpeciesShare' }
        valueEurHa: { type: number, format: double, nullable: true }
        priceDate: { type: string, format: date, nullable: true }
        modelVersion: { type: string, maxLength: 100 }
        warnings:
          type: array
          maxItems: 10
          items: { $ref: '#/components/schemas/ResultWarning' }
        panorama: { $ref: '#/components/schemas/PanoramaExtent' }
        trees:
          type: array
          description: In order of azimuth.
          maxItems: 300
          items: { $ref: '#/components/schemas/Tree' }
    SpeciesShare:
      type: object
      required:
        [
          species,
          shareBasalPct,
          meanDiameterCm,
          volumeM3Ha,
          logM3Ha,
          pulpM3Ha,
          unroundedLogM3Ha,
          unroundedPulpM3Ha,
        ]
      properties:
        species: { $ref: '#/components/schemas/Species' }
        shareBasalPct: { type: number, format: double }
        meanDiameterCm: { type: number, format: double }
        volumeM3Ha: { type: number, format: double }
        logM3Ha: { type: number, format: double }
        pulpM3Ha: { type: number, format: double }
        unroundedLogM3Ha: { type: number, format: double, description: For values and totals. }
        unroundedPulpM3Ha: { type: number, format: double, description: For values and totals. }
    PanoramaExtent:
      type: object
      description: |
        The panorama is equirectangular with square pixels. Its left edge is azimuth 0° and its
        right edge 360°.
      required: [topElevationDeg, bottomElevationDeg]
      properties:
        topElevationDeg: { type: number, format: double }
        bottomElevationDeg: { type: number, format: double }
    SpeciesProbabilities:
      type: object
      required: [pine, spruce, birch, other_broadleaf]
      properties:
        pine: { type: number, format: double, minimum: 0, maximum: 1 }
        spruce: { type: number, format: double, minimum: 0, maximum: 1 }
        birch: { type: number, format: double, minimum: 0, maximum: 1 }
        other_broadleaf: { type: number, format: double, minimum: 0, maximum: 1 }
    TreeObservation:
      type: object
      description: What the analysis or the user states about a tree.
      required:
        [
          id,
          azimuthDeg,
          elevationDeg,
          angularWidthDeg,
          distanceM,
          dbhCm,
          species,
          speciesProbabilities,
          tallyWeight,
        ]
      properties:
        id: { type: integer, description: Unique in the result and kept through corrections. }
        azimuthDeg: { type: number, format: double, description: At breast height. }
        elevationDeg: { type: number, format: double, description: Of breast height. }
        angularWidthDeg: { type: number, format: double, description: From the turning axis. }
        distanceM: { type: number, format: double }
        dbhCm: { type: number, format: double }
        species: { $ref: '#/components/schemas/Species' }
        speciesProbabilities: { $ref: '#/components/schemas/SpeciesProbabilities' }
        tallyWeight:
          { type: number, format: double, description: '1 counted, 0.5 borderline or 0.' }
        isSpeciesUserSet: { type: boolean, description: Reassignment leaves this tree's species. }
        isUserAdded: { type: boolean }
    Tree:
      allOf:
        - { $ref: '#/components/schemas/TreeObservation' }
        - type: object
          description: Per-hectare figures include `tallyWeight`.
          required: [heightM, trunksPerHa, taperLogM3Ha, taperPulpM3Ha]
          properties:
            heightM: { type: number, format: double }
            trunksPerHa: { type: number, format: double }
            taperLogM3Ha: { type: number, format: double, description: Less the defect share. }
            taperPulpM3Ha: { type: number, format: double, description: With the defect share. }
    Correction:
      type: object
      description: The user's version of a result's inputs. It has at most one of the two heights.
      required: [trees]
      properties:
        trees:
          type: array
          description: Every tree, before `confirmedSpecies` is applied.
          maxItems: 300
          items: { $ref: '#/components/schemas/TreeObservation' }
        confirmedSpecies:
          type: array
          description: The species present, most common first. Absent until the user has answered.
          minItems: 1
          maxItems: 4
          items: { $ref: '#/components/schemas/Species' }
        meanHeightM: { type: number, format: double, minimum: 2, maximum: 50 }
        measuredTree: { $ref: '#/components/schemas/MeasuredTree' }
    MeasuredTree:
      type: object
      required: [treeId, heightM]
      properties:
        treeId: { type: integer }
        heightM: { type: number, format: double, minimum: 2, maximum: 50 }
    RecalculationRequest:
      type: object
      required: [lat, result, correction]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        priceRegion: { $ref: '#/components/schemas/PriceRegion' }
        result: { $ref: '#/components/schemas/StandResult' }
        correction: { $ref: '#/components/schemas/Correction' }

    SyncRequest:
      type: object
      required: [records]
      properties:
        since: { type: string, description: The previous response's timestamp. Absent at first. }
        records: { $ref: '#/components/schemas/SyncRecords' }
    SyncResponse:
      type: object
      required: [since, hasMore, records, missingPanoramaIds]
      properties:
        since: { type: string, description: An RFC 3339 timestamp to send back unchanged. }
        hasMore: { type: boolean }
        records: { $ref: '#/components/schemas/SyncRecords' }
        missingPanoramaIds:
          type: array
          description: The request's done measurements whose panorama the server lacks.
          items: { type: string, format: uuid }
    SyncRecords:
      type: object
      required: [points, measurements, stands, offers]
      properties:
        points:
          { type: array, maxItems: 500, items: { $ref: '#/components/schemas/MeasurementPoint' } }
        measurements:
          { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Measurement' } }
        stands: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Stand' } }
        offers: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Offer' } }
    MeasurementPoint:
      type: object
      required: [id, name, lat, lon, createdAt, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 60 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        markerNote: { type: string, maxLength: 200 }
        propertyId: { $ref: '#/components/schemas/PropertyId' }
        compartmentId: { type: string, maxLength: 60 }
        priceRegion: { $ref: '#/components/schemas/PriceRegion' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    Measurement:
      type: object
      required:
        [
          id,
          pointId,
          recordedAt,
          lat,
          lon,
          gpsAccuracyM,
          durationS,
          coverageDeg,
          status,
          counted,
          updatedAt,
          deleted,
        ]
      properties:
        id: { type: string, format: uuid }
        pointId: { type: string, format: uuid }
        recordedAt: { type: string, format: date-time }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        gpsAccuracyM:
          {
            type: number,
            format: double,
            nullable: true,
            description: Null when placed on the map.,
          }
        durationS: { type: number, format: double }
        coverageDeg: { type: integer }
        status: { $ref: '#/components/schemas/MeasurementStatus' }
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        videoRemoteId: { type: string }
        counted: { type: boolean }
        areaHa: { type: number, format: double, minimum: 0, description: Entered on Result. }
        isTreelessConfirmed: { type: boolean, description: A `no_trees` failure counts as zero. }
        result: { $ref: '#/components/schemas/StandResult' }
        correction: { $ref: '#/components/schemas/Correction' }
        # Absent while the correction waits for recalculation.
        correctedResult: { $ref: '#/components/schemas/StandResult' }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    Stand:
      type: object
      description: The sale settings of a compartment or of a group of points.
      required: [id, pointIds, logShares, updatedAt, deleted]
      properties:
        id: { $ref: '#/components/schemas/StandId' }
        name: { type: string, minLength: 1, maxLength: 60 }
        pointIds:
          type: array
          description: Empty for a compartment, whose points are those inside it.
          maxItems: 500
          items: { type: string, format: uuid }
        areaHa: { type: number, format: double, minimum: 0 }
        fellingMethod: { $ref: '#/components/schemas/FellingMethod' }
        removalPct: { type: number, format: double, minimum: 0, maximum: 100 }
        logShares: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/LogShare' } }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
    StandId:
      type: string
      description: |
        `compartment:<propertyId>:<compartmentId>`, `measurement:<id>` or `group:<uuid>`, so that
        two devices derive the same ID for the same stand.
      minLength: 1
      maxLength: 120
      pattern: '^[ -~]+$'
    LogShare:
      type: object
      required: [species, sharePct]
      properties:
        species: { $ref: '#/components/schemas/Species' }
        sharePct: { type: number, format: double, minimum: 0, maximum: 100 }
    Offer:
      type: object
      required: [id, standId, buyerName, prices, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        standId: { $ref: '#/components/schemas/StandId' }
        buyerName: { type: string, minLength: 1, maxLength: 60 }
        prices: { type: array, maxItems: 6, items: { $ref: '#/components/schemas/UnitPrice' } }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }

    PriceRegion:
      type: string
      description: The whole country, or Luke's code of a price region.
      enum: [FI, MPKH01, MPKH02, MPKH03, MPKH04, MPKH05, MPKH06, MPKH07, MPKH08]
    Assortment: { type: string, enum: [log, pulp] }
    FellingMethod: { type: string, enum: [final_felling, thinning, first_thinning] }
    UnitPrice:
      type: object
      required: [species, assortment, eurPerM3]
      properties:
        species: { $ref: '#/components/schemas/Species' }
        assortment: { $ref: '#/components/schemas/Assortment' }
        eurPerM3: { type: number, format: double, minimum: 0 }
    MarketPrice:
      allOf:
        - { $ref: '#/components/schemas/UnitPrice' }
        - type: object
          description: After a fallback, `period` or `region` differs from the set's.
          required: [period, region]
          properties:
            period: { type: string, example: 2026-11 }
            region: { $ref: '#/components/schemas/PriceRegion' }
    PriceSet:
      type: object
      required: [region, date, period, prices, fellingPrices, fetchedAt]
      properties:
        region: { $ref: '#/components/schemas/PriceRegion' }
        date: { type: string, format: date, description: Luke's publication date. }
        period: { type: string, example: 2026-11 }
        prices:
          type: array
          description: All standing sales.
          items: { $ref: '#/components/schemas/MarketPrice' }
        fellingPrices: { $ref: '#/components/schemas/FellingPrices' }
        fetchedAt: { type: string, format: date-time }
    FellingPrices:
      type: object
      required: [final_felling, thinning, first_thinning]
      properties:
        final_felling: { type: array, items: { $ref: '#/components/schemas/MarketPrice' } }
        thinning: { type: array, items: { $ref: '#/components/schemas/MarketPrice' } }
        first_thinning: { type: array, items: { $ref: '#/components/schemas/MarketPrice' } }

    PropertyId:
      type: string
      description: The short form, without leading zeros.
      pattern: '^\d{1,3}-\d{1,3}-\d{1,4}-\d{1,4}$'
      example: 182-403-2-15
    MultiPolygon:
      type: object
      description: GeoJSON in WGS84. Rings after a polygon's first are holes.
      required: [type, coordinates]
      properties:
        type: { type: string, enum: [MultiPolygon] }
        coordinates:
          type: array
          items:
            type: array
            items: { type: array, items: { type: array, items: { type: number, format: double } } }
    Position:
      type: object
      required: [lat, lon]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    CompartmentLookup:
      type: object
      description: '`property` is absent when no parcel is under the point.'
      required: [compartments, fetchedAt, isStale]
      properties:
        property: { $ref: '#/components/schemas/Property' }
        compartments: { type: array, items: { $ref: '#/components/schemas/Compartment' } }
        compartmentId: { type: string, description: The compartment under the point. }
        fetchedAt: { type: string, format: date-time }
        isStale: { type: boolean, description: An expired copy served during a provider outage. }
    Property:
      type: object
      required: [id, boundary, areaHa, priceRegion]
      properties:
        id: { $ref: '#/components/schemas/PropertyId' }
        boundary: { $ref: '#/components/schemas/MultiPolygon' }
        areaHa: { type: number, format: double }
        priceRegion: { $ref: '#/components/schemas/PriceRegion' }
    OfficialSpecies:
      { type: string, enum: [pine, spruce, birch, other_broadleaf, broadleaf, other_conifer] }
    DevelopmentClass:
      type: string
      enum:
        [
          open,
          seed_trees,
          small_seedlings,
          advanced_seedlings,
          seedlings_with_overstorey,
          young_thinning,
          advanced_thinning,
          mature,
          shelterwood,
          uneven_aged,
        ]
    ProposedFellingType:
      type: string
      enum: [first_thinning, thinning, final_felling, overstorey_removal, continuous_cover, other]
    OfficialSpeciesShares:
      type: object
      description: The Forest Centre does not separate birch from other species.
      required: [pinePct, sprucePct, otherPct]
      properties:
        pinePct: { type: number, format: double }
        sprucePct: { type: number, format: double }
        otherPct: { type: number, format: double }
    Compartment:
      type: object
      description: A Forest Centre stand, cut to the property. Unknown values are absent.
      required: [id, propertyId, number, geometry, labelPosition, areaHa, hasFellingRestriction]
      properties:
        id: { type: string, description: Unique within the property. }
        propertyId: { $ref: '#/components/schemas/PropertyId' }
        number: { type: string }
        geometry: { $ref: '#/components/schemas/MultiPolygon' }
        labelPosition: { $ref: '#/components/schemas/Position' }
        areaHa: { type: number, format: double }
        mainSpecies: { $ref: '#/components/schemas/OfficialSpecies' }
        speciesShares: { $ref: '#/components/schemas/OfficialSpeciesShares' }
        ageYears: { type: integer }
        volumeM3Ha: { type: number, format: double }
        logM3Ha: { type: number, format: double }
        pulpM3Ha: { type: number, format: double }
        basalAreaM2Ha: { type: number, format: double }
        trunksPerHa: { type: integer }
        meanDiameterCm: { type: number, format: double }
        meanHeightM: { type: number, format: double }
        developmentClass: { $ref: '#/components/schemas/DevelopmentClass' }
        proposedFelling: { $ref: '#/components/schemas/ProposedFellingType' }
        proposedFellingYear: { type: integer }
        hasFellingRestriction: { type: boolean }
        inventoryDate: { type: string, format: date }
        dataDate: { type: string, format: date, description: The figures are grown to this date. }
