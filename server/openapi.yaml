openapi: 3.0.3
info:
  title: Spinney API
  version: 1.0.0
  description: |
    Read-only content for the Spinney app. There is no authentication.

    A collection is a JSON array. An absent value is `null`, never a missing property. Instants are ISO 8601 in UTC.
    Media URLs are paths relative to the API. Errors are RFC 9457 problem details.
security: []

paths:
  /forests:
    get:
      operationId: listForests
      summary: Every forest, by name
      responses:
        '200':
          description: The forests. Carries an `ETag`.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/ForestSummary' } }
        '304': { $ref: '#/components/responses/NotModified' }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/Error' }

  /forests/{forestId}:
    get:
      operationId: getForest
      summary: One forest with everything that a download stores, from one database snapshot
      parameters:
        - $ref: '#/components/parameters/ForestId'
      responses:
        '200':
          description: The forest. Carries an `ETag`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Forest' }
        '304': { $ref: '#/components/responses/NotModified' }
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/Error' }

  /version/{forestId}:
    get:
      operationId: getContentVersion
      summary: The content version of one forest
      parameters:
        - $ref: '#/components/parameters/ForestId'
      responses:
        '200':
          description: The version.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Version' }
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/Error' }

  /events:
    get:
      operationId: listEvents
      summary: Events that overlap a period, by start time
      description: Cancelled events are included. An event leaves within a minute of its end, whatever `from` is.
      parameters:
        - name: forestId
          in: query
          description: An unknown id matches no event.
          schema: { $ref: '#/components/schemas/Id' }
        - name: from
          in: query
          allowReserved: true
          description: Matches events that end after this time, or after the start of this date.
          schema: { $ref: '#/components/schemas/DateOrDateTime' }
        - name: to
          in: query
          allowReserved: true
          description: Matches events that start before this time, or before the end of this date.
          schema: { $ref: '#/components/schemas/DateOrDateTime' }
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/EventCategory' }
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
        - name: offset
          in: query
          schema: { type: integer, minimum: 0, maximum: 100000, default: 0 }
      responses:
        '200':
          description: One page of events. A page shorter than `limit` is the last.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Event' } }
        '400': { $ref: '#/components/responses/BadRequest' }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/Error' }

  /accommodation:
    get:
      operationId: listAccommodation
      summary: Cabin and camping sites, nearest first
      description: Without `lat` and `lng`, every site by name.
      parameters:
        - $ref: '#/components/parameters/Lat'
        - $ref: '#/components/parameters/Lng'
        - $ref: '#/components/parameters/RadiusKm'
      responses:
        '200':
          description: The sites.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Accommodation' } }
        '400': { $ref: '#/components/responses/BadRequest' }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/Error' }

  /places:
    get:
      operationId: searchPlaces
      summary: Towns and postcodes in England
      description: |
        Exact names come first, then names that start with `q` or have it as whole words, then names with a later word
        that starts with `q`, each by population. An unknown postcode returns its district.
        Fuzzy matches are returned only when nothing else matches.
      parameters:
        - name: q
          in: query
          required: true
          allowReserved: true
          schema: { type: string, minLength: 2, maxLength: 100 }
      responses:
        '200':
          description: The best matches.
          content:
            application/json:
              schema: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/Place' } }
        '400': { $ref: '#/components/responses/BadRequest' }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/Error' }

  /gallery/{forestId}:
    get:
      operationId: listGalleryPhotos
      summary: Public photos with the forest's hashtag, newest first
      description: >-
        When the provider is slow or refuses, the last cached photos, or 503 if there are none. Empty when the forest
        has no hashtag or no provider is configured.
      parameters:
        - $ref: '#/components/parameters/ForestId'
      responses:
        '200':
          description: The photos.
          content:
            application/json:
              schema: { type: array, maxItems: 60, items: { $ref: '#/components/schemas/GalleryPhoto' } }
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/Error' }

  /news:
    get:
      operationId: listNews
      summary: Recent posts of one social feed, newest first
      description: >-
        When the provider is slow or refuses, the last cached posts, or 503 if there are none. Empty when the feed is
        not configured.
      parameters:
        - name: feed
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Feed' }
      responses:
        '200':
          description: The posts.
          content:
            application/json:
              schema: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/SocialPost' } }
        '400': { $ref: '#/components/responses/BadRequest' }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/Error' }

  /media/{fileName}:
    parameters:
      - name: fileName
        in: path
        required: true
        schema: { type: string, pattern: '^[0-9a-f]{32}\.(jpg|png)$' }
    head:
      operationId: getMediaFileHeaders
      responses:
        default: { description: The status and headers of `GET`. }
    get:
      operationId: getMediaFile
      summary: A photo or trail map
      description: A file is named after the first 32 digits of its SHA-256, so it may be cached without limit.
      parameters:
        - name: Range
          in: header
          schema: { type: string, example: bytes=400000- }
      responses:
        '200':
          description: The whole file.
          content:
            image/*:
              schema: { type: string, format: binary }
        '206':
          description: The bytes given in `Content-Range`.
          content:
            image/*:
              schema: { type: string, format: binary }
        '304': { $ref: '#/components/responses/NotModified' }
        '404': { $ref: '#/components/responses/NotFound' }
        '416':
          description: '`Range` starts at or after the end of the file.'
          content:
            application/problem+json:
              schema: { $ref: '#/components/schemas/Problem' }
        default: { $ref: '#/components/responses/Error' }

  /health:
    head:
      operationId: getHealthHeaders
      responses:
        default: { description: The status and headers of `GET`. }
    get:
      operationId: getHealth
      summary: Whether this instance can reach its database
      responses:
        '200':
          description: It can.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        '503': { $ref: '#/components/responses/Unavailable' }
        default: { $ref: '#/components/responses/Error' }

components:
  parameters:
    ForestId:
      name: forestId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    Lat:
      name: lat
      in: query
      description: Requires `lng`.
      schema: { $ref: '#/components/schemas/Latitude' }
    Lng:
      name: lng
      in: query
      description: Requires `lat`.
      schema: { $ref: '#/components/schemas/Longitude' }
    RadiusKm:
      name: radiusKm
      in: query
      description: Greatest haversine distance from `lat` and `lng`, which it requires. Unlimited when absent.
      schema: { type: number, minimum: 0, maximum: 20000 }

  responses:
    NotModified:
      description: The body matches `If-None-Match`.
    BadRequest:
      description: A parameter is invalid; `detail` names it.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    NotFound:
      description: There is no such record, or an editor has withdrawn it.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Unavailable:
      description: The database or a feed provider is unreachable or too slow.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    Error:
      description: Any other error, such as 400 for an unknown parameter or 429 with `Retry-After`.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

  schemas:
    Id:
      description: The editor's permanent key for a record.
      type: string
      pattern: '^[A-Za-z0-9][A-Za-z0-9_-]{0,99}$'
    Instant: { type: string, format: date-time }
    DateOrDateTime:
      description: '`2027-03-06`, `2027-03-06T09:00` or `2027-03-06T09:00:00Z`. Without an offset it is UK local time.'
      type: string
      pattern: '^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+ -]\d\d:?\d\d)?)?$'
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    EventCategory: { type: string, enum: [family, walk, run, cycling, music, nature, other] }
    Facility: { type: string, enum: [parking, toilets, cafe, play_area, cycle_hire, dog_friendly, accessible_paths] }
    Feed: { type: string, enum: [a, b] }
    OpeningTime:
      description: UK local time as `HH:mm` (up to `24:00`), `dawn` or `dusk`. Null when the rule is closed.
      type: string
      nullable: true
      pattern: '^(([01]\d|2[0-3]):[0-5]\d|24:00|dawn|dusk)$'

    ForestSummary:
      type: object
      required:
        - id
        - name
        - slug
        - lat
        - lng
        - carParkLat
        - carParkLng
        - region
        - address
        - facilities
        - thumbnailUrl
        - heroImageUrl
        - openingHours
        - closures
        - trailCount
        - downloadSizeBytes
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        slug: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        carParkLat: { type: number, nullable: true }
        carParkLng: { type: number, nullable: true }
        region: { type: string, nullable: true }
        address: { type: string, nullable: true }
        facilities: { type: array, items: { $ref: '#/components/schemas/Facility' } }
        thumbnailUrl: { type: string, nullable: true }
        heroImageUrl: { type: string, nullable: true }
        openingHours: { type: array, items: { $ref: '#/components/schemas/OpeningRule' } }
        closures:
          description: Current and future notices that close the whole forest, by start time.
          type: array
          items: { $ref: '#/components/schemas/Closure' }
        trailCount: { type: integer }
        downloadSizeBytes: { type: integer, description: The sum of the sizes of the forest's `files`. }

    Forest:
      allOf:
        - $ref: '#/components/schemas/ForestSummary'
        - $ref: '#/components/schemas/Version'
        - type: object
          required: [postcode, summary, openingNote, parkingNote, hashtag, updatedAt, trails, events, notices, files]
          properties:
            postcode: { type: string, nullable: true }
            summary: { type: string, nullable: true }
            openingNote: { type: string, nullable: true }
            parkingNote: { type: string, nullable: true }
            hashtag: { type: string, nullable: true, description: 'Without the leading #.' }
            updatedAt: { $ref: '#/components/schemas/Instant' }
            trails: { type: array, description: Shortest first., items: { $ref: '#/components/schemas/Trail' } }
            events:
              description: Events that have not ended and start within 60 days, by start time.
              type: array
              items: { $ref: '#/components/schemas/Event' }
            notices:
              description: Current and future notices, by start time.
              type: array
              items: { $ref: '#/components/schemas/Notice' }
            files:
              description: The hero image, thumbnail and trail maps, each once.
              type: array
              items: { $ref: '#/components/schemas/MediaFile' }

    Version:
      type: object
      required: [contentVersion]
      properties:
        contentVersion:
          description: An opaque value that changes when, and only when, an editor changes the forest's content.
          type: string

    OpeningRule:
      description: Of several rules that match a date, the one with the shortest date range applies.
      type: object
      required: [dayOfWeek, opens, closes, validFrom, validTo, repeatsYearly, closed]
      properties:
        dayOfWeek: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
        opens: { $ref: '#/components/schemas/OpeningTime' }
        closes: { $ref: '#/components/schemas/OpeningTime' }
        validFrom: { type: string, format: date, nullable: true }
        validTo: { type: string, format: date, nullable: true, description: Inclusive. }
        repeatsYearly: { type: boolean }
        closed: { type: boolean }

    Closure:
      type: object
      required: [title, startsAt, endsAt]
      properties:
        title: { type: string }
        startsAt: { $ref: '#/components/schemas/Instant' }
        endsAt: { type: string, format: date-time, nullable: true }

    Notice:
      type: object
      required: [id, forestId, trailId, severity, title, body, startsAt, endsAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        forestId: { $ref: '#/components/schemas/Id' }
        trailId: { type: string, nullable: true, description: Null when the notice concerns the whole forest. }
        severity: { type: string, enum: [info, warning, closed] }
        title: { type: string }
        body: { type: string, nullable: true }
        startsAt: { $ref: '#/components/schemas/Instant' }
        endsAt: { type: string, format: date-time, nullable: true }

    Trail:
      type: object
      required:
        - id
        - forestId
        - name
        - lengthKm
        - grade
        - durationMin
        - description
        - surface
        - stepFree
        - climbMetres
        - route
        - mapFileUrl
        - mapWidthPx
        - mapHeightPx
        - mapBounds
        - fileSizeBytes
      properties:
        id: { $ref: '#/components/schemas/Id' }
        forestId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        lengthKm: { type: number }
        grade: { type: string, enum: [easy, moderate, strenuous] }
        durationMin: { type: integer }
        description: { type: string, nullable: true }
        surface: { type: string, nullable: true }
        stepFree: { type: boolean, nullable: true }
        climbMetres: { type: integer, nullable: true }
        route:
          description: 'Points as `[lng, lat]` or `[lng, lat, elevationMetres]`.'
          type: array
          nullable: true
          minItems: 2
          items: { type: array, minItems: 2, maxItems: 3, items: { type: number } }
        mapFileUrl: { type: string, nullable: true }
        mapWidthPx: { type: integer, nullable: true }
        mapHeightPx: { type: integer, nullable: true }
        mapBounds: { $ref: '#/components/schemas/MapBounds' }
        fileSizeBytes: { type: integer, nullable: true, description: The size of the map file. }

    MapBounds:
      description: The edges of the map image in degrees. Null when the map is not georeferenced.
      type: object
      nullable: true
      required: ['n', s, e, w]
      properties:
        'n': { $ref: '#/components/schemas/Latitude' }
        s: { $ref: '#/components/schemas/Latitude' }
        e: { $ref: '#/components/schemas/Longitude' }
        w: { $ref: '#/components/schemas/Longitude' }

    MediaFile:
      type: object
      required: [url, sizeBytes, sha256]
      properties:
        url: { type: string, pattern: '^/media/' }
        sizeBytes: { type: integer }
        sha256: { type: string, pattern: '^[0-9a-f]{64}$' }

    Event:
      type: object
      required:
        - id
        - forestId
        - forestName
        - title
        - category
        - startsAt
        - endsAt
        - description
        - priceNote
        - bookingUrl
        - cancelled
      properties:
        id: { $ref: '#/components/schemas/Id' }
        forestId: { $ref: '#/components/schemas/Id' }
        forestName: { type: string }
        title: { type: string }
        category: { $ref: '#/components/schemas/EventCategory' }
        startsAt: { $ref: '#/components/schemas/Instant' }
        endsAt: { $ref: '#/components/schemas/Instant' }
        description: { type: string, nullable: true }
        priceNote: { type: string, nullable: true }
        bookingUrl: { type: string, nullable: true }
        cancelled: { type: boolean }

    Accommodation:
      type: object
      required: [id, type, name, forestId, lat, lng, bookingUrl]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [cabin, camping] }
        name: { type: string }
        forestId: { type: string, nullable: true }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        bookingUrl: { type: string }

    Place:
      type: object
      required: [name, county, lat, lng, kind, isFuzzyMatch]
      properties:
        name: { type: string, description: 'For example `Keswick`, `IP27 0AF` or `IP27`.' }
        county: { type: string, nullable: true, description: 'For a postcode or district, a town in that district.' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        kind: { type: string, enum: [settlement, postcode, district] }
        isFuzzyMatch:
          description: True when the name only resembles `q`. A client must not select it for the visitor.
          type: boolean

    GalleryPhoto:
      type: object
      required: [id, imageUrl, handle, postedAt, permalink]
      properties:
        id: { type: string }
        imageUrl: { type: string, description: An absolute URL at the provider. }
        handle: { type: string, description: Without the leading @. }
        postedAt: { $ref: '#/components/schemas/Instant' }
        permalink: { type: string }

    SocialPost:
      type: object
      required: [id, text, postedAt, imageUrl, link]
      properties:
        id: { type: string }
        text: { type: string, description: Plain text. }
        postedAt: { $ref: '#/components/schemas/Instant' }
        imageUrl: { type: string, nullable: true, description: An absolute URL at the provider. }
        link: { type: string }

    Problem:
      type: object
      required: [title, status, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
