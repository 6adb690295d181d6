package apitest

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"

	"github.com/gorilla/websocket"

	"zonebell/server/api"
)

// Client calls the API at Address, with Token as its bearer token if that is set.
type Client struct {
	HTTP    *http.Client
	Address string
	Token   string
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Page is the body of a pull response.
type Page struct {
	Batch
	NextSince string `json:"nextSince"`
	HasMore   bool   `json:"hasMore"`
	SyncEpoch string `json:"syncEpoch"`
}

// NewRequest builds a JSON request. A body that is an io.Reader is sent unchanged.
func (c Client) NewRequest(method, path string, body any) (*http.Request, error) {
	reader, isReader := body.(io.Reader)
	if !isReader && body != nil {
		encoded, err := json.Marshal(body)
		if err != nil {
			return nil, err
		}
		reader = bytes.NewReader(encoded)
	}
	request, err := http.NewRequest(method, "http://"+c.Address+path, reader)
	if err != nil {
		return nil, err
	}
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request, nil
}

// Do sends request and reads its response. No status is an error.
func (c Client) Do(request *http.Request) (Response, error) {
	response, err := c.HTTP.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body}, err
}

// SendRequest combines NewRequest and Do.
func (c Client) SendRequest(method, path string, body any) (Response, error) {
	request, err := c.NewRequest(method, path, body)
	if err != nil {
		return Response{}, err
	}
	return c.Do(request)
}

// CreateAccount returns a copy of c with a token for the account of syncKey.
func (c Client) CreateAccount(syncKey string) (Client, error) {
	var session api.Session
	err := c.callOperation(http.MethodPost, "/accounts", api.Credentials{SyncKey: syncKey}, &session)
	c.Token = session.Token
	return c, err
}

// PushRecords pushes batch and returns the rejections.
func (c Client) PushRecords(batch Batch) ([]api.RejectedRecord, error) {
	var response api.PushResponse
	err := c.callOperation(http.MethodPost, "/sync/push", batch, &response)
	return response.RejectedRecords, err
}

// PullPage pulls the page after since, or the first page if since is empty.
func (c Client) PullPage(since string) (Page, error) {
	var page Page
	err := c.callOperation(http.MethodGet, BuildPullPath(since), nil, &page)
	return page, err
}

// PullAllPages pulls until no page remains and returns the concatenated pages.
func (c Client) PullAllPages(since string) (Page, error) {
	all := Page{NextSince: since, HasMore: true}
	for all.HasMore {
		page, err := c.PullPage(all.NextSince)
		if err != nil {
			return Page{}, err
		}
		page.Reminders = append(all.Reminders, page.Reminders...)
		page.Occurrences = append(all.Occurrences, page.Occurrences...)
		page.Places = append(all.Places, page.Places...)
		all = page
	}
	return all, nil
}

// DialEvents opens the WebSocket and sends Token as the first message if that is set.
func (c Client) DialEvents() (*websocket.Conn, error) {
	connection, _, err := new(websocket.Dialer).Dial("ws://"+c.Address+"/sync/events", nil)
	if err != nil || c.Token == "" {
		return connection, err
	}
	if err := connection.WriteMessage(websocket.TextMessage, []byte(c.Token)); err != nil {
		return nil, errors.Join(err, connection.Close())
	}
	return connection, nil
}

// BuildPullPath returns the path and query of a pull. An empty since is omitted.
func BuildPullPath(since string) string {
	if since == "" {
		return "/sync/pull"
	}
	return "/sync/pull?since=" + url.QueryEscape(since)
}

// callOperation decodes a 200 response into result. Any other status is an error.
func (c Client) callOperation(method, path string, body, result any) error {
	response, err := c.SendRequest(method, path, body)
	if err != nil {
		return err
	}
	if response.Status != http.StatusOK {
		return fmt.Errorf("%s %s: status %d: %s", method, path, response.Status, response.Body)
	}
	return json.Unmarshal(response.Body, result)
}
