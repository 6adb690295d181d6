package httpapi

import (
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"zonebell/server/api"
	"zonebell/server/internal/account"
	"zonebell/server/internal/backup"
	"zonebell/server/internal/place"
	"zonebell/server/internal/recordsync"
)

const (
	requestTimeout        = 30 * time.Second
	maxSmallBodyByteCount = 1 << 10
	maxPushByteCount      = 8 << 20
	maxFeedbackByteCount  = 128 << 10
	// The margin is for the boundaries and headers of the form.
	maxUploadByteCount = backup.MaxByteCount + 64<<10
)

// handlers implements api.StrictServerInterface. A handler returns its failures as errors, which
// handleError turns into responses.
type handlers struct {
	db             *gorm.DB
	accounts       *account.Store
	tokens         *account.TokenSigner
	decoder        *recordsync.Decoder
	records        *recordsync.Store
	places         *place.Store
	backups        *backup.Store
	syncEpoch      string
	rejectionCount *prometheus.CounterVec
}

func newHandlers(options Options, document *openapi3.T) *handlers {
	return &handlers{
		db:             options.DB,
		accounts:       account.NewStore(options.DB),
		tokens:         account.NewTokenSigner(options.Config.TokenSigningKey, options.Config.TokenLifetime),
		decoder:        recordsync.NewDecoder(document),
		records:        recordsync.NewStore(options.DB, options.Config.RecordQuota),
		places:         place.NewStore(options.DB),
		backups:        backup.NewStore(options.DB, options.BackupObjects),
		syncEpoch:      options.Config.SyncEpoch,
		rejectionCount: newRejectionCounter(),
	}
}

func newRouter(options Options, document *openapi3.T, handlers *handlers, streams *eventStreams, registry prometheus.Registerer) *echo.Echo {
	router := echo.NewWithConfig(echo.Config{
		Logger:           options.Logger,
		Binder:           strictJSONBinder{},
		HTTPErrorHandler: handleError,
		IPExtractor:      newIPExtractor(options.Config.TrustedProxies),
	})
	router.Use(measureRequests(registry), middleware.RequestID(), logRequests(options.Logger), middleware.Recover())
	router.Use(options.Middlewares...)

	var (
		authenticate = requireToken(handlers.tokens)
		setTimeout   = middleware.ContextTimeout(requestTimeout)
		limitAuth    = limitRate(options.Config.AuthRequestsPerMinute, time.Minute, identifyByAddress)
		limitStreams = limitRate(options.Config.AuthRequestsPerMinute, time.Minute, identifyByAddress)
		limitSync    = limitRate(options.Config.SyncRequestsPerMinute, time.Minute, identifyByAccount)
		limitSearch  = limitRate(options.Config.SearchRequestsPerMinute, time.Minute, identifyByAddress)
		// The validator reads the whole body, so a body limit must precede it.
		limitBody = middleware.BodyLimit(maxSmallBodyByteCount)
		validate  = validateRequests(document)

		requireBackups     = requireFeature(options.BackupObjects != nil)
		requireFeedback    = requireFeature(options.IsFeedbackEnabled)
		checkAccount       = requireActiveAccount(handlers.accounts)
		limitTransfers     = limitRate(options.Config.BackupTransfersPerHour, time.Hour, identifyByAddress)
		limitFeedback      = limitRate(options.Config.FeedbackRequestsPerHour, time.Hour, identifyByAddress)
		setTransferTimeout = replaceTimeouts(backup.TransferTimeout)
	)
	api.RegisterHandlersWithOptions(router, api.NewStrictHandler(handlers, nil), api.RegisterHandlersOptions{
		OperationMiddlewares: map[string][]echo.MiddlewareFunc{
			"createAccount": {limitAuth, setTimeout, limitBody, validate},
			"createToken":   {limitAuth, setTimeout, limitBody, validate},
			"deleteAccount": {authenticate, limitSync, setTimeout},
			// The validator would fail a whole push for one invalid record; the handler validates each.
			"pushRecords":  {authenticate, limitSync, setTimeout, middleware.BodyLimit(maxPushByteCount)},
			"pullRecords":  {authenticate, limitSync, setTimeout},
			"searchPlaces": {limitSearch, setTimeout, limitBody, validate},

			"listBackups":    {authenticate, requireBackups, limitSync, setTimeout, checkAccount},
			"uploadBackup":   {authenticate, requireBackups, limitTransfers, setTransferTimeout, middleware.BodyLimit(maxUploadByteCount), checkAccount},
			"downloadBackup": {authenticate, requireBackups, limitTransfers, setTransferTimeout, checkAccount},
			"deleteBackup":   {authenticate, requireBackups, limitSync, setTimeout, checkAccount},
			"sendFeedback":   {requireFeedback, limitFeedback, setTimeout, middleware.BodyLimit(maxFeedbackByteCount), validate},
		},
	})
	router.GET("/sync/events", streams.acceptConnection, limitStreams)
	return router
}

// requireFeature answers 501 for the operations of a feature that is not enabled.
func requireFeature(isEnabled bool) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		if isEnabled {
			return next
		}
		return func(*echo.Context) error {
			return echo.NewHTTPError(http.StatusNotImplemented, "this feature is not configured on the server")
		}
	}
}
