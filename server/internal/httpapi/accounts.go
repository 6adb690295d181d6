package httpapi

import (
	"context"

	"github.com/google/uuid"

	"zonebell/server/api"
	"zonebell/server/internal/backup"
	"zonebell/server/internal/recordsync"
)

func (h *handlers) CreateAccount(ctx context.Context, request api.CreateAccountRequestObject) (api.CreateAccountResponseObject, error) {
	accountID, err := h.accounts.FindOrCreate(ctx, request.Body.SyncKey)
	if err != nil {
		return nil, err
	}
	session, err := h.createSession(accountID)
	return api.CreateAccount200JSONResponse(session), err
}

func (h *handlers) CreateToken(ctx context.Context, request api.CreateTokenRequestObject) (api.CreateTokenResponseObject, error) {
	accountID, err := h.accounts.Find(ctx, request.Body.SyncKey)
	if err != nil {
		return nil, err
	}
	session, err := h.createSession(accountID)
	return api.CreateToken200JSONResponse(session), err
}

func (h *handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := h.accounts.Delete(ctx, getAccountID(ctx), recordsync.EraseRecords, backup.EraseBackups); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, nil
}

func (h *handlers) createSession(accountID uuid.UUID) (api.Session, error) {
	token, claims, err := h.tokens.Issue(accountID)
	if err != nil {
		return api.Session{}, err
	}
	return api.Session{AccountID: accountID, Token: token, ExpiresAt: api.Instant(claims.ExpiresAt)}, nil
}
