package main

import (
	"encoding/json"
	"net/http"
	"strings"
	"time"

	"github.com/rs/cors"
	"gorm.io/gorm"

	"hahlo/server/dev/mailcatcher"
	"hahlo/server/internal/account"
	"hahlo/server/internal/auth"
)

// devRoutes give browser tests what a person would get from a mailbox or from twenty recordings.
type devRoutes struct {
	db          *gorm.DB
	mail        *mailcatcher.Catcher
	tokenSecret string
}

// wrapHandler adds the dev routes to the API, and lets the app's web build call both.
func (d devRoutes) wrapHandler(api http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", api)
	mux.HandleFunc("GET /dev/mail", d.getLatestCode)
	mux.HandleFunc("PUT /dev/me", d.setFreeUsed)
	return cors.New(cors.Options{
		AllowedMethods: []string{"GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Location", "Retry-After", "Tus-Resumable", "Upload-Length", "Upload-Offset"},
		MaxAge:         3600,
	}).Handler(mux)
}

func (d devRoutes) getLatestCode(w http.ResponseWriter, r *http.Request) {
	message, isFound := d.mail.FindMessage(r.URL.Query().Get("email"))
	if !isFound {
		http.Error(w, "no mail has been sent to email", http.StatusNotFound)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(map[string]string{"code": message.Code})
}

func (d devRoutes) setFreeUsed(w http.ResponseWriter, r *http.Request) {
	userID, err := auth.ParseToken([]byte(d.tokenSecret), strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
	if err != nil {
		http.Error(w, err.Error(), http.StatusUnauthorized)
		return
	}
	var body struct {
		FreeUsed int `json:"freeUsed"`
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	err = account.Update(r.Context(), d.db, userID, func(_ *gorm.DB, user *account.User) error {
		user.SetFreeUsed(body.FreeUsed, time.Now())
		return nil
	})
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}
