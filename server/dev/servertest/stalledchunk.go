package servertest

import (
	"io"
	"net/http"
	"os"
)

// StartStalledChunk sends the first bytes of an upload in a request that then stalls, and waits
// until they are on the server's disk. endRequest returns the status, or 0 without a response.
func (d *Device) StartStalledChunk(videoID string, firstBytes []byte) (endRequest func() int) {
	d.t.Helper()
	reader, writer := io.Pipe()
	d.t.Cleanup(func() { _ = writer.Close() })
	chunk := BuildChunkRequest(videoID, 0, nil)
	request, err := http.NewRequestWithContext(d.t.Context(), chunk.Method, d.server.URL+chunk.Path, reader)
	RequireNoError(d.t, err)
	request.Header.Set("Authorization", "Bearer "+d.Token)
	for name, value := range chunk.Header {
		request.Header.Set(name, value)
	}

	status := make(chan int, 1)
	go func() {
		defer close(status)
		if response, err := httpClient.Do(request); err == nil {
			status <- response.StatusCode
			_ = response.Body.Close()
		}
	}()
	_, err = writer.Write(firstBytes)
	RequireNoError(d.t, err)
	WaitUntil(d.t, "the first bytes are stored", func() bool {
		info, err := os.Stat(d.server.GetVideoPath(videoID))
		return err == nil && info.Size() == int64(len(firstBytes))
	})
	return func() int {
		_ = writer.Close()
		return <-status
	}
}
