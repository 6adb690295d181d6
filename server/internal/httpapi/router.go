package httpapi

import (
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"zonebell/server/api"
	"zonebell/server/internal/account"
	"zonebell/server/internal/place"
	"zonebell/server/internal/recordsync"
)

const (
	requestTimeout        = 30 * time.Second
	maxSmallBodyByteCount = 1 << 10
	maxPushByteCount      = 8 << 20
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
		limitTime    = middleware.ContextTimeout(requestTimeout)
		limitAuth    = limitRate(options.Config.AuthRequestsPerMinute, time.Minute, identifyByAddress)
		limitStreams = limitRate(options.Config.AuthRequestsPerMinute, time.Minute, identifyByAddress)
		limitSync    = limitRate(options.Config.SyncRequestsPerMinute, time.Minute, identifyByAccount)
		limitSearch  = limitRate(options.Config.SearchRequestsPerMinute, time.Minute, identifyByAddress)
		// The validator reads the whole body, so a body limit must precede it.
		limitBody = middleware.BodyLimit(maxSmallBodyByteCount)
		validate  = validateRequests(document)
	)
	api.RegisterHandlersWithOptions(router, api.NewStrictHandler(handlers, nil), api.RegisterHandlersOptions{
		OperationMiddlewares: map[string][]echo.MiddlewareFunc{
			"createAccount": {limitAuth, limitTime, limitBody, validate},
			"createToken":   {limitAuth, limitTime, limitBody, validate},
			"deleteAccount": {authenticate, limitSync, limitTime},
			// The validator would fail a whole push for one invalid record; the handler validates each.
			"pushRecords":  {authenticate, limitSync, limitTime, middleware.BodyLimit(maxPushByteCount)},
			"pullRecords":  {authenticate, limitSync, limitTime},
			"searchPlaces": {limitSearch, limitTime, limitBody, validate},
		},
	})
	router.GET("/sync/events", streams.acceptConnection, limitStreams)
	return router
}
