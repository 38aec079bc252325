package httpapi

import (
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"hahlo/server/internal/api"
	"hahlo/server/internal/apperror"
)

const videoDownloadTimeout = time.Hour

func (h *handlers) createUpload(c *gin.Context) error {
	return h.Uploads.Create(c.Writer, c.Request, getUser(c).ID)
}

func (h *handlers) resumeUpload(c *gin.Context) error {
	videoID, err := parseIDParameter(c)
	if err != nil {
		return err
	}
	return h.Uploads.Resume(c.Writer, c.Request, getUser(c).ID, videoID)
}

func (h *handlers) getVideo(c *gin.Context) error {
	measurementID, err := parseIDParameter(c)
	if err != nil {
		return err
	}
	file, err := h.Measurements.OpenVideo(c.Request.Context(), getUser(c).ID, measurementID)
	if err != nil {
		return err
	}
	defer file.Close()
	if err := http.NewResponseController(c.Writer).SetWriteDeadline(time.Now().Add(videoDownloadTimeout)); err != nil {
		return fmt.Errorf("extend write deadline: %w", err)
	}
	c.Header("Content-Type", "video/mp4")
	c.Header("X-Content-Type-Options", "nosniff")
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, file)
	return nil
}

func parseIDParameter(c *gin.Context) (uuid.UUID, error) {
	id, err := uuid.Parse(c.Param("id"))
	if err != nil {
		return uuid.Nil, apperror.New(api.ErrorCodeInvalidRequest, "the path parameter id must be a UUID")
	}
	return id, nil
}
